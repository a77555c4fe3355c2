import { CHARGE_IN_PROGRESS_MESSAGE } from '@grocer/core/cards/charge';
import { type Page, wholeList } from '@grocer/core/page';
import type { ClosureBlocker } from '@grocer/core/store-closure/api';
import { plural } from '@grocer/core/words';
import { and, eq, gt, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/connect';
import { isOpenOrder } from '../../db/order-conditions';
import { cardCharges } from '../../db/tables/cards';
import { cashCollections, riderFloats } from '../../db/tables/cash';
import { isUnsettled, orders } from '../../db/tables/orders';
import type { StoreRow } from '../../db/tables/stores';
import { wallets } from '../../db/tables/wallets';

/** Covers every store-level cause in `listDeletionBlockers`, because a closed store can settle nothing. */
export async function listClosureBlockers({
  db,
  store,
}: {
  db: Db;
  store: StoreRow;
}): Promise<Page<ClosureBlocker>> {
  const countRows = (table: PgTable & { storeId: AnyPgColumn }, condition?: SQL): Promise<number> =>
    db.$count(table, and(eq(table.storeId, store.id), condition));

  const openOrderCount = await countRows(orders, isOpenOrder);
  const unsettledOrderCount = await countRows(orders, isUnsettled(orders));
  const pendingChargeCount = await countRows(cardCharges, isNotNull(cardCharges.nextSyncAt));
  const floatCount = await countRows(riderFloats);
  const uncountedCollectionCount = await countRows(cashCollections, isNull(cashCollections.cashUpId));
  // Read last, because an order or a charge that completes during the reads above can credit a wallet.
  const walletCount = await countRows(wallets, gt(wallets.balance, 0));

  const checks: (ClosureBlocker & { isBlocking: boolean })[] = [
    {
      kind: 'open_orders',
      isBlocking: openOrderCount > 0,
      message: `Finish or cancel ${plural(openOrderCount, 'open order')}.`,
    },
    {
      kind: 'unsettled_orders',
      isBlocking: unsettledOrderCount > 0,
      message: `Record what is still to be paid or repaid on ${plural(unsettledOrderCount, 'order')}, or write off what won't be paid.`,
    },
    {
      kind: 'pending_card_payment',
      isBlocking: pendingChargeCount > 0 && openOrderCount === 0,
      message: CHARGE_IN_PROGRESS_MESSAGE,
    },
    {
      kind: 'uncounted_cash',
      isBlocking: floatCount + uncountedCollectionCount > 0,
      message: "Cash up everyone who holds the shop's cash.",
    },
    {
      kind: 'wallet_balance',
      isBlocking: walletCount > 0,
      message: `Pay out the money in ${plural(walletCount, 'wallet')}.`,
    },
  ];
  return wholeList(checks.filter(({ isBlocking }) => isBlocking));
}
