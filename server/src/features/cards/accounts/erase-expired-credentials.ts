import { KEY_RETENTION_DAYS } from '@grocer/core/cards/account';
import { after, DAY } from '@grocer/core/clock';
import { and, isNotNull, lt } from 'drizzle-orm';
import type { Services } from '../../../context';
import { gatewayAccounts } from '../../../db/tables/cards';
import { requireGateway } from '../gateway-health';
import { matchAccount } from './account-rows';
import { decryptCredentials } from './credentials';

/** Erases the credentials and deletes the webhook of each account disconnected `KEY_RETENTION_DAYS` ago. */
export async function eraseExpiredCredentials(services: Services): Promise<void> {
  const { db, clock, log } = services;
  const isExpired = and(
    isNotNull(gatewayAccounts.encryptedCredentials),
    lt(gatewayAccounts.disconnectedAt, after(clock.now(), -KEY_RETENTION_DAYS * DAY)),
  );
  for (const account of await db.select().from(gatewayAccounts).where(isExpired)) {
    const { rowCount } = await db
      .update(gatewayAccounts)
      .set({ encryptedCredentials: null })
      .where(and(matchAccount(account), isExpired));
    const credentials = decryptCredentials(services, account);
    if (!rowCount || !credentials) continue;

    // A failure is not retried, because its usual cause is that the owner revoked the key.
    await requireGateway(services)
      .deleteWebhook(credentials.apiKey, account.webhookId)
      .catch((error: unknown) =>
        log.info({ err: error, storeId: account.storeId }, 'PaymentGateway.deleteWebhook failed'),
      );
  }
}
