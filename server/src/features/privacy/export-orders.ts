import { order as orderSchema } from '@grocer/core/orders/order';
import { groupBy } from 'es-toolkit';
import type { Db } from '../../db/connect';
import { attachItems } from '../../db/order-items';
import { orderEvents } from '../../db/tables/order-events';
import { orders } from '../../db/tables/orders';
import { ledgerEntries } from '../../db/tables/payments';
import { receipts } from '../../db/tables/receipts';
import { orderAsSeenBy } from '../orders/present-order';
import { isOnOrderOf, isPlacedBy, type Membership } from './memberships';

/** Returns the orders that `member` placed, with the fields that a customer may see. */
export async function exportOrders(db: Db, member: Membership): Promise<object[]> {
  const orderRows = await db.select().from(orders).where(isPlacedBy(member)).orderBy(orders.number);
  const placedOrders = await attachItems(db, member.store.id, orderRows);
  const getTimeline = indexByOrder(
    await db
      .select()
      .from(orderEvents)
      .where(isOnOrderOf(db, orderEvents, member))
      .orderBy(orderEvents.id),
  );
  const getLedger = indexByOrder(
    await db
      .select()
      .from(ledgerEntries)
      .where(isOnOrderOf(db, ledgerEntries, member))
      .orderBy(ledgerEntries.id),
  );
  const getReceipts = indexByOrder(
    await db
      .select()
      .from(receipts)
      .where(isOnOrderOf(db, receipts, member))
      .orderBy(receipts.id),
  );

  return placedOrders.map((row) => ({
    ...orderSchema.parse(orderAsSeenBy({ ...member, role: 'customer' }, row, row.items)),
    timeline: getTimeline(row.id).map(({ kind, status, note, at }) => ({ kind, status, note, at })),
    payments: getLedger(row.id).map(({ kind, amount, paymentLabel, at }) => ({
      kind,
      amount,
      paymentLabel,
      at,
    })),
    receipts: getReceipts(row.id).map(({ kind, number, reason, total, lines, issuedAt }) => ({
      kind,
      number,
      reason,
      total,
      lines,
      issuedAt,
    })),
  }));
}

function indexByOrder<Row extends { orderId: string }>(rows: Row[]): (orderId: string) => Row[] {
  const rowsByOrderId = groupBy(rows, (row) => row.orderId);
  return (orderId) => rowsByOrderId[orderId] ?? [];
}
