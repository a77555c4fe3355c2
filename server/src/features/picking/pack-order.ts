import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import { getNextStatus } from '@grocer/core/orders/status';
import type { pickingApi } from '@grocer/core/picking/api';
import { isClaimed } from '@grocer/core/picking/walk';
import { Refusal } from '@grocer/core/refusal';
import { plural } from '@grocer/core/words';
import type { MemberContext } from '../../context';
import { listOrderItems } from '../../db/order-items';
import type { OrderItemRow } from '../../db/tables/orders';
import { transact } from '../../db/transact';
import { advanceLockedOrder } from '../orders/advance-order';
import { enqueueShortageMail } from '../orders/enqueue-shortage-mail';
import { lockOrder } from '../orders/find-order';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';
import { refuseOtherPickersOrder } from './claim-orders';

export function packOrder(
  ctx: MemberContext,
  { orderId, bagCount }: Input<typeof pickingApi.pack>,
): Promise<Order> {
  return transact(ctx, async (tx) => {
    const order = await lockOrder(tx, ctx, orderId);
    if (order.status !== 'preparing' && order.status !== 'ready') {
      throw new Refusal('wrong_state', 'Only an accepted order that is still in the shop can be packed.');
    }
    refuseOtherPickersOrder(ctx, order);
    if (isClaimed(order)) refuseUnpickedItems(await listOrderItems(tx, order));
    await enqueueShortageMail(tx, ctx, order);

    const packedOrder = await changeOrder(tx, ctx, order, {
      kind: 'picking',
      note: `Packed in ${plural(bagCount, 'bag')}`,
      set: { bagCount, crateNumber: null },
    });
    // In a store that skips `ready`, a packed order stays in `preparing` until it is sent out.
    if (getNextStatus(order, ctx.store) !== 'ready') return presentOrder(tx, ctx, packedOrder);
    return presentOrder(tx, ctx, await advanceLockedOrder(tx, ctx, packedOrder, { status: 'ready' }));
  });
}

function refuseUnpickedItems(items: OrderItemRow[]): void {
  const unpickedCount = items.filter((item) => item.pickedQty === null).length;
  if (unpickedCount > 0)
    throw new Refusal('wrong_state', `This order still has ${plural(unpickedCount, 'item')} to pick.`);
}
