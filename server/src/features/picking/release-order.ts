import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import type { pickingApi } from '@grocer/core/picking/api';
import { isClaimed } from '@grocer/core/picking/walk';
import type { MemberContext } from '../../context';
import { isClaimedBy } from '../../db/order-conditions';
import type { OrderRow } from '../../db/tables/orders';
import { transact, type Tx } from '../../db/transact';
import { lockOrder, lockOrders } from '../orders/find-order';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';

export function releaseOrder(
  ctx: MemberContext,
  { orderId }: Input<typeof pickingApi.release>,
): Promise<Order> {
  return transact(ctx, async (tx) => {
    const order = await lockOrder(tx, ctx, orderId);
    return presentOrder(tx, ctx, isClaimed(order) ? await releaseClaim(tx, ctx, order) : order);
  });
}

/** Returns a picker's claimed orders to the queue, for when they can no longer pick. */
export async function releaseAllClaims(tx: Tx, ctx: MemberContext, pickerId: string): Promise<void> {
  for (const order of await lockOrders(tx, ctx.store.id, isClaimedBy(pickerId)))
    await releaseClaim(tx, ctx, order);
}

function releaseClaim(tx: Tx, ctx: MemberContext, order: OrderRow): Promise<OrderRow> {
  return changeOrder(tx, ctx, order, {
    kind: 'picking',
    note: 'Released for another picker',
    set: { pickerId: null, pickerName: null, crateNumber: null },
  });
}
