import type { SlotKey } from '@grocer/core/dispatch/api';
import type { DispatchOrder } from '@grocer/core/dispatch/draft';
import { type Page, wholeList } from '@grocer/core/page';
import { notFound } from '@grocer/core/refusal';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { slots } from '../../db/tables/delivery';
import { orders } from '../../db/tables/orders';
import { isOpenDelivery } from './list-slots';
import { toDispatchOrder } from './present';

/** The result is bounded by the slot's capacity. */
export async function listSlotOrders(
  { db, store }: MemberContext,
  { slotId, slotStartsAt }: SlotKey,
): Promise<Page<DispatchOrder>> {
  const rows = await db
    .select({ order: orders })
    .from(slots)
    .leftJoin(
      orders,
      and(
        eq(orders.storeId, slots.storeId),
        eq(orders.slotId, slots.id),
        eq(orders.slotStartsAt, new Date(slotStartsAt)),
        isOpenDelivery,
      ),
    )
    .where(and(eq(slots.storeId, store.id), eq(slots.id, slotId)))
    .orderBy(orders.number);
  if (rows.length === 0) throw notFound('slot');
  return wholeList(rows.flatMap(({ order }) => (order ? [toDispatchOrder(order)] : [])));
}
