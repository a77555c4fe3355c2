import { type Order, type OrderItem, type OrderSummary, orderSummary } from '@grocer/core/orders/order';
import { isStaff } from '@grocer/core/team/roles';
import { and, eq, sql } from 'drizzle-orm';
import type { Member } from '../../context';
import type { Db } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { type OrderItemRow, orderItems, type OrderRow } from '../../db/tables/orders';
import { seesContactDetails } from './visibility';

const NO_CONTACT_DETAILS = {
  contactName: null,
  phone: null,
  address: null,
  doorNote: null,
  lat: null,
  lng: null,
};

const NO_PICKER_DETAILS = { pickerId: null, pickerName: null };

const selectItems = prepared((db) =>
  db
    .select()
    .from(orderItems)
    .where(
      and(
        eq(orderItems.storeId, sql.placeholder('storeId')),
        sql`${orderItems.orderId} = any(${sql.placeholder('orderIds')})`,
      ),
    )
    .orderBy(orderItems.orderId, orderItems.id),
);

export function listItems(db: Db, storeId: string, orderIds: string[]): Promise<OrderItemRow[]> {
  return selectItems(db, { storeId, orderIds });
}

export function summarise(row: OrderRow): OrderSummary {
  return orderSummary.parse({ ...row, ...instantsOf(row) });
}

export function orderAsSeenBy(member: Member, row: OrderRow, items: OrderItem[]): Order {
  return {
    ...row,
    ...instantsOf(row),
    ...(seesContactDetails(member, row) ? {} : NO_CONTACT_DETAILS),
    ...(isStaff(member.role) ? {} : NO_PICKER_DETAILS),
    items,
  };
}

export async function presentOrder(db: Db, member: Member, row: OrderRow): Promise<Order> {
  return orderAsSeenBy(member, row, await listItems(db, row.storeId, [row.id]));
}

function instantsOf(row: OrderRow): Pick<Order, 'slotStartsAt' | 'slotEndsAt' | 'createdAt'> {
  return {
    slotStartsAt: row.slotStartsAt.toISOString(),
    slotEndsAt: row.slotEndsAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}
