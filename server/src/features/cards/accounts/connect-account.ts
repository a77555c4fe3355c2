import type { GatewayStatus } from '@grocer/core/cards/account';
import type { cardsApi } from '@grocer/core/cards/api';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { and, eq } from 'drizzle-orm';
import { type RateLimit, spendTry } from '../../../access/rate-limit';
import type { MemberContext } from '../../../context';
import { createId } from '../../../db/create-id';
import { type GatewayAccountRow, gatewayAccounts } from '../../../db/tables/cards';
import { transact } from '../../../db/transact';
import { announceChange } from '../../../live/publish';
import { recordAuditEvent } from '../../audit/record-audit-event';
import { lockStore } from '../../stores/lock-store';
import { requireGateway, setGatewayFailing } from '../gateway-health';
import { getWebhookUrl } from '../webhook';
import { matchAccount, matchConnectedAccount, requireConnectedAccount } from './account-rows';
import { decryptCredentials, encryptCredentials } from './credentials';
import { findAccountByApiKey } from './find-account-by-api-key';
import { getGatewayStatus } from './get-gateway-status';

const CONNECT_RATE_LIMIT: RateLimit = { name: 'connect-gateway', tries: 30, perMinutes: 15 };

type VerifiedAccount = Omit<GatewayAccountRow, 'connectedAt' | 'disconnectedAt' | 'reconciledAt'>;

/** A new key for a known account replaces its old key, which the owner may already have revoked. */
export async function connectAccount(
  ctx: MemberContext,
  { apiKey }: Input<typeof cardsApi.connectAccount>,
): Promise<GatewayStatus> {
  const storeId = ctx.store.id;
  await spendTry(ctx, CONNECT_RATE_LIMIT, ctx.userId);
  const account = await findAccountByApiKey(ctx, apiKey)
    .then((knownAccount) => verifyAccount(ctx, apiKey, knownAccount))
    .catch((error: unknown) => refuseConnection(ctx, error));

  await transact(ctx, async (tx) => {
    await lockStore(tx, storeId);
    const now = ctx.clock.now();
    const row = { ...account, connectedAt: now, disconnectedAt: null };
    await tx.update(gatewayAccounts).set({ disconnectedAt: now }).where(matchConnectedAccount(storeId));
    await tx
      .insert(gatewayAccounts)
      .values(row)
      .onConflictDoUpdate({ target: [gatewayAccounts.storeId, gatewayAccounts.id], set: row });
    await recordAuditEvent(tx, ctx, { type: 'card_account', action: 'connected' });
    announceChange(tx, storeId, 'payment-methods');
  });
  await setGatewayFailing(ctx, storeId, false);
  return getGatewayStatus(ctx);
}

export async function testAccount(ctx: MemberContext): Promise<GatewayStatus> {
  await spendTry(ctx, CONNECT_RATE_LIMIT, ctx.userId);
  const account = await requireConnectedAccount(ctx.db, ctx.store.id);
  const credentials = decryptCredentials(ctx, account);
  if (!credentials) {
    throw new Refusal(
      'payment_unavailable',
      'The saved key can no longer be read. Replace it with a new one.',
    );
  }

  const verifiedAccount = await verifyAccount(ctx, credentials.apiKey, account).catch((error: unknown) =>
    refuseConnection(ctx, error),
  );
  // The `connectedAt` condition preserves a key that was replaced during the test.
  await ctx.db
    .update(gatewayAccounts)
    .set(verifiedAccount)
    .where(and(matchAccount(account), eq(gatewayAccounts.connectedAt, account.connectedAt)));
  await setGatewayFailing(ctx, ctx.store.id, false);
  return getGatewayStatus(ctx);
}

async function verifyAccount(
  ctx: MemberContext,
  apiKey: string,
  knownAccount: GatewayAccountRow | undefined,
): Promise<VerifiedAccount> {
  const accountKey = { storeId: ctx.store.id, id: knownAccount?.id ?? createId() };
  const secret = knownAccount && decryptCredentials(ctx, knownAccount)?.webhookSecret;
  const { isLive, webhook } = await requireGateway(ctx).connectAccount({
    apiKey,
    currency: ctx.store.currency,
    webhookUrl: getWebhookUrl(ctx.settings.publicUrl, accountKey),
    webhook: secret ? { id: knownAccount.webhookId, secret } : undefined,
  });
  const encryptedCredentials = encryptCredentials(ctx, accountKey, { apiKey, webhookSecret: webhook.secret });
  return { ...accountKey, isLive, webhookId: webhook.id, encryptedCredentials };
}

function refuseConnection({ log, store }: MemberContext, error: unknown): never {
  if (error instanceof Refusal) throw error;
  log.warn({ err: error, storeId: store.id }, 'Verifying a gateway account failed');
  throw new Refusal('payment_unavailable', "We couldn't reach Stripe. Try again in a minute.");
}
