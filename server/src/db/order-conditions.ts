import { OPEN_STATUSES } from '@grocer/core/orders/status';
import { and, eq, inArray, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { orders } from './tables/orders';

/** The SQL form of `isOpen`. */
export const isOpenOrder = inArray(orders.status, OPEN_STATUSES);

/** The SQL form of `isAwaitingCardPayment`. */
export const isAwaitingCard = sql`(${orders.paymentKind} = 'card' and ${orders.paymentState} = 'pending')`;

/** It reads `bagCount`, because where `ready` is skipped, a packed order is still `preparing`. */
export const isAwaitingPacking = and(inArray(orders.status, ['new', 'preparing']), isNull(orders.bagCount));

/** The SQL form of `isClaimed`, for one picker. It matches the predicate of the `orders_crate` index. */
export function isClaimedBy(pickerId: string): SQL | undefined {
  return and(eq(orders.pickerId, pickerId), eq(orders.status, 'preparing'), isNotNull(orders.crateNumber));
}
