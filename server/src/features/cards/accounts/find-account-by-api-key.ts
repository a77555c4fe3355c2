import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import type { Db } from '../../../db/connect';
import { cardCharges, type GatewayAccountRow, gatewayAccounts } from '../../../db/tables/cards';
import type { AccountObjects } from '../../../payment-gateway';
import { requireGateway } from '../gateway-health';

const MAX_CANDIDATE_COUNT = 5;

/** Returns the account that `apiKey` belongs to, among those that the store connected most recently. */
export async function findAccountByApiKey(
  ctx: MemberContext,
  apiKey: string,
): Promise<GatewayAccountRow | undefined> {
  const candidates = await ctx.db
    .select()
    .from(gatewayAccounts)
    .where(eq(gatewayAccounts.storeId, ctx.store.id))
    .orderBy(desc(gatewayAccounts.connectedAt))
    .limit(MAX_CANDIDATE_COUNT);
  for (const account of candidates) {
    if (await requireGateway(ctx).isSameAccount(apiKey, await getAccountObjects(ctx.db, account)))
      return account;
  }
  return undefined;
}

async function getAccountObjects(
  db: Db,
  { storeId, id, webhookId }: GatewayAccountRow,
): Promise<AccountObjects> {
  const [latestCharge] = await db
    .select()
    .from(cardCharges)
    .where(
      and(
        eq(cardCharges.storeId, storeId),
        eq(cardCharges.accountId, id),
        isNotNull(cardCharges.gatewayChargeId),
      ),
    )
    .orderBy(desc(cardCharges.id))
    .limit(1);
  return { webhookId, gatewayChargeId: latestCharge?.gatewayChargeId ?? null };
}
