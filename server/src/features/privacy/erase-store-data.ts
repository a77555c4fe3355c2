import { and, eq, inArray, isNotNull, ne, notInArray, sql } from 'drizzle-orm';
import { isOwnedBy } from '../../db/ownership';
import { auditEvents } from '../../db/tables/audit';
import { cashUps } from '../../db/tables/cash';
import { proofPhotos, refusedItems } from '../../db/tables/doorstep';
import { orderEvents } from '../../db/tables/order-events';
import { isClosedOrOpen, orderItems, orders } from '../../db/tables/orders';
import { receipts } from '../../db/tables/receipts';
import { carts, favourites, savedAddresses } from '../../db/tables/shoppers';
import { hasReturnNote, stockMoves } from '../../db/tables/stock';
import { isManualEntry, walletEntries } from '../../db/tables/wallets';
import type { Tx } from '../../db/transact';
import { hasRider, isOnOrderOf, isPlacedBy, type Membership } from './memberships';

export const DELETED_NAME = 'Deleted account';
/** Replaces free text, which can mention the person. */
const ERASED_TEXT = 'Details removed';

/** Erases one member's personal details from one store. Amounts, quantities, dates and numbers stay. */
export async function eraseStoreData(tx: Tx, member: Membership): Promise<void> {
  await eraseOrders(tx, member);
  await eraseOrderNotes(tx, member);
  await eraseAuditedRefundReasons(tx, member);
  await eraseReturnNotes(tx, member);
  await eraseTeamRecords(tx, member);
  for (const table of [carts, favourites, savedAddresses])
    await tx.delete(table).where(isOwnedBy(table, member));
  await tx
    .update(walletEntries)
    .set({ note: ERASED_TEXT })
    .where(and(isOwnedBy(walletEntries, member), isManualEntry(walletEntries)));
}

/** Bypasses `changeOrder`, because the orders are closed and neither their status nor their money changes. */
async function eraseOrders(tx: Tx, member: Membership): Promise<void> {
  await tx
    .update(orders)
    .set({
      contactName: DELETED_NAME,
      phone: '',
      address: null,
      lat: null,
      lng: null,
      doorNote: '',
      cancelReason: null,
      failedAttemptReason: null,
      version: sql`${orders.version} + 1`,
    })
    .where(isPlacedBy(member));
  await tx.delete(proofPhotos).where(isOnOrderOf(tx, proofPhotos, member));
}

async function eraseOrderNotes(tx: Tx, member: Membership): Promise<void> {
  await tx
    .update(orderItems)
    .set({ pickerNote: '' })
    .where(and(isOnOrderOf(tx, orderItems, member), ne(orderItems.pickerNote, '')));
  await tx
    .update(orderItems)
    .set({ reductionReason: ERASED_TEXT })
    .where(and(isOnOrderOf(tx, orderItems, member), isNotNull(orderItems.reductionReason)));
  await tx
    .update(refusedItems)
    .set({ reason: ERASED_TEXT })
    .where(isOnOrderOf(tx, refusedItems, member));
  await tx
    .update(receipts)
    .set({ reason: ERASED_TEXT })
    .where(and(isOnOrderOf(tx, receipts, member), ne(receipts.reason, '')));
  await tx
    .update(orderEvents)
    .set({ note: ERASED_TEXT })
    .where(
      and(
        isOnOrderOf(tx, orderEvents, member),
        ne(orderEvents.note, ''),
        // These notes are generated from rider and product names.
        notInArray(orderEvents.kind, ['assigned', 'unassigned', 'picking']),
      ),
    );
}

async function eraseAuditedRefundReasons(tx: Tx, member: Membership): Promise<void> {
  const { storeId, event } = auditEvents;
  const orderIds = tx.select({ id: orders.id }).from(orders).where(isPlacedBy(member));
  await tx
    .update(auditEvents)
    .set({ event: sql`${event} || ${JSON.stringify({ reason: ERASED_TEXT })}::jsonb` })
    .where(and(eq(storeId, member.store.id), inArray(sql`(${event} ->> 'orderId')::uuid`, orderIds)));
}

/** Goods that come back from a door carry the rider's reason into their stock movements. */
async function eraseReturnNotes(tx: Tx, member: Membership): Promise<void> {
  await tx
    .update(stockMoves)
    .set({ note: ERASED_TEXT })
    .where(and(isOnOrderOf(tx, stockMoves, member), hasReturnNote(stockMoves)));
}

async function eraseTeamRecords(tx: Tx, member: Membership): Promise<void> {
  await tx.update(orders).set({ riderName: DELETED_NAME }).where(hasRider(orders, member));
  await tx
    .update(orders)
    .set({ pickerName: DELETED_NAME })
    .where(and(eq(orders.storeId, member.store.id), eq(orders.pickerId, member.userId), isClosedOrOpen));
  await tx.update(orderEvents).set({ note: DELETED_NAME }).where(hasRider(orderEvents, member));
  await tx
    .update(cashUps)
    .set({ note: ERASED_TEXT })
    .where(and(hasRider(cashUps, member), ne(cashUps.note, '')));
}
