import type { GatewayStatus } from '@grocer/core/cards/account';
import { and, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import type { MemberContext } from '../../../context';
import { cardCharges } from '../../../db/tables/cards';
import { findConnectedAccount } from './account-rows';

export async function getGatewayStatus({ db, store }: MemberContext): Promise<GatewayStatus> {
  const account = await findConnectedAccount(db, store.id);
  const previousAccountChargeCount = await db.$count(
    cardCharges,
    and(
      eq(cardCharges.storeId, store.id),
      isNotNull(cardCharges.nextSyncAt),
      inArray(cardCharges.status, ['pending', 'held']),
      account && ne(cardCharges.accountId, account.id),
    ),
  );
  return {
    account: account ? { isLive: account.isLive, connectedAt: account.connectedAt.toISOString() } : null,
    previousAccountChargeCount,
  };
}
