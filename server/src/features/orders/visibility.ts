import { isOpen } from '@grocer/core/orders/status';
import { isStaff, STAFF } from '@grocer/core/team/roles';
import { and, eq, or, type SQL } from 'drizzle-orm';
import type { Member, MemberContext } from '../../context';
import { type OrderRow, orders } from '../../db/tables/orders';
import type { Audience } from '../../live/audience';

// An order is seen by staff, its customer and its rider: over the socket and in queries alike.

export function orderAudience({ storeId, customerId, riderId }: OrderRow): Audience {
  return { storeId, roles: STAFF, userIds: [customerId, riderId] };
}

export function visibleOrders({ store, role, userId }: MemberContext): SQL | undefined {
  const own = or(eq(orders.customerId, userId), eq(orders.riderId, userId));
  return and(eq(orders.storeId, store.id), isStaff(role) ? undefined : own);
}

export function isStaffOrCustomer({ role, userId }: Member, order: OrderRow): boolean {
  return isStaff(role) || order.customerId === userId;
}

export function seesContactDetails(member: Member, order: OrderRow): boolean {
  return isStaffOrCustomer(member, order) || isOpen(order.status);
}
