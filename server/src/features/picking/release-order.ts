import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import type { pickingApi } from '@grocer/core/picking/api';
import { isClaimed } from '@grocer/core/picking/walk';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { lockOrder } from '../orders/find-order';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';

export function releaseOrder(
  ctx: MemberContext,
  { orderId }: Input<typeof pickingApi.release>,
): Promise<Order> {
  return transact(ctx, async (tx) => {
    const order = await lockOrder(tx, ctx, orderId);
    if (!isClaimed(order)) return presentOrder(tx, ctx, order);

    const set = { pickerId: null, pickerName: null, crateNumber: null };
    return presentOrder(
      tx,
      ctx,
      await changeOrder(tx, ctx, order, { kind: 'picking', note: 'Released for another picker', set }),
    );
  });
}
