import { after, DAY } from '@grocer/core/clock';
import { and, isNotNull, sql } from 'drizzle-orm';
import type { Services } from '../../../context';
import { gatewayAccounts } from '../../../db/tables/cards';
import { transact } from '../../../db/transact';
import type { Job } from '../../../jobs/job';
import { type AccountKey, getAccount } from '../accounts/account-rows';
import { decryptCredentials } from '../accounts/credentials';
import { requireGateway } from '../gateway-health';
import { requestPaymentSync } from '../request-sync';

const RECONCILE_INTERVAL_MS = DAY;
/** Long enough to see the outcome of a dispute, which can take 3 months. */
const LOOKBACK_MS = 120 * DAY;

export const reconcileAccount: Job<AccountKey> = { name: 'reconcile-account', run: syncReversedPayments };

/** A settled charge is not polled, so this finds the external refunds and disputes whose notifications were lost. */
export function reconcileAccounts({ db, clock, jobs }: Services): Promise<void> {
  const now = clock.now();
  const { storeId, id, reconciledAt, connectedAt, encryptedCredentials } = gatewayAccounts;
  const isDue = sql`coalesce(${reconciledAt}, ${connectedAt}) <= ${after(now, -RECONCILE_INTERVAL_MS)}`;
  return transact({ db }, async (tx) => {
    const accountKeys = await tx
      .update(gatewayAccounts)
      .set({ reconciledAt: now })
      .where(and(isNotNull(encryptedCredentials), isDue))
      .returning({ storeId, id });
    await jobs.enqueueBatch(tx, reconcileAccount, accountKeys);
  });
}

async function syncReversedPayments(services: Services, accountKey: AccountKey): Promise<void> {
  const credentials = decryptCredentials(services, await getAccount(services.db, accountKey));
  if (!credentials) return;
  const since = after(services.clock.now(), -LOOKBACK_MS);
  // A failure is not retried: the owner may have revoked the key, and the next run covers the same period.
  const paymentIds = await requireGateway(services)
    .listReversedPayments(credentials.apiKey, since)
    .catch((error: unknown) => {
      services.log.warn(
        { err: error, storeId: accountKey.storeId },
        'PaymentGateway.listReversedPayments failed',
      );
      return [];
    });
  for (const paymentId of new Set(paymentIds))
    await requestPaymentSync(services, accountKey.storeId, paymentId);
}
