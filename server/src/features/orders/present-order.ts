import { type Order, type OrderItem, type OrderSummary, orderSummary } from '@grocer/core/orders/order';
import { isStaff } from '@grocer/core/team/roles';
import { z } from 'zod';
import type { Member, MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { attachItems, listOrderItems } from '../../db/order-items';
import type { OrderRow } from '../../db/tables/orders';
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

const compiledSummary = z.compile(orderSummary);

export function summarise(row: OrderRow): OrderSummary {
  return compiledSummary.parse({ ...row, ...instantsOf(row) });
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
  return orderAsSeenBy(member, row, await listOrderItems(db, row));
}

export async function presentOrders(ctx: MemberContext, rows: OrderRow[]): Promise<Order[]> {
  const orders = await attachItems(ctx.db, ctx.store.id, rows);
  return orders.map((order) => orderAsSeenBy(ctx, order, order.items));
}

function instantsOf(row: OrderRow): Pick<Order, 'slotStartsAt' | 'slotEndsAt' | 'createdAt'> {
  return {
    slotStartsAt: row.slotStartsAt.toISOString(),
    slotEndsAt: row.slotEndsAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}
