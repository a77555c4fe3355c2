import type { Input } from '@grocer/core/endpoint';
import type { ordersApi } from '@grocer/core/orders/api';
import type { Order } from '@grocer/core/orders/order';
import type { MemberContext } from '../../context';
import { findOrder } from './find-order';
import { presentOrder } from './present-order';

export async function getOrder(ctx: MemberContext, { orderId }: Input<typeof ordersApi.get>): Promise<Order> {
  return presentOrder(ctx.db, ctx, await findOrder(ctx, orderId));
}
