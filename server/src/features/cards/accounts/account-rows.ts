import { Refusal } from '@grocer/core/refusal';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Db } from '../../../db/connect';
import { found } from '../../../db/rows';
import { type GatewayAccountRow, gatewayAccounts } from '../../../db/tables/cards';

export type AccountKey = Pick<GatewayAccountRow, 'storeId' | 'id'>;

export function matchAccount({ storeId, id }: AccountKey): SQL | undefined {
  return and(eq(gatewayAccounts.storeId, storeId), eq(gatewayAccounts.id, id));
}

export function matchConnectedAccount(storeId: string): SQL | undefined {
  return and(eq(gatewayAccounts.storeId, storeId), isNull(gatewayAccounts.disconnectedAt));
}

export async function getAccount(db: Db, key: AccountKey): Promise<GatewayAccountRow> {
  return found(await db.select().from(gatewayAccounts).where(matchAccount(key)), 'account');
}

export async function findConnectedAccount(db: Db, storeId: string): Promise<GatewayAccountRow | undefined> {
  const [account] = await db.select().from(gatewayAccounts).where(matchConnectedAccount(storeId));
  return account;
}

export async function requireConnectedAccount(db: Db, storeId: string): Promise<GatewayAccountRow> {
  const account = await findConnectedAccount(db, storeId);
  if (!account) throw new Refusal('payment_unavailable', 'Connect a Stripe account first.');
  return account;
}
