import type { Input } from '@grocer/core/endpoint';
import type { ordersApi } from '@grocer/core/orders/api';
import type { Order } from '@grocer/core/orders/order';
import { isOpen } from '@grocer/core/orders/status';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { lockTeamMember } from '../stores/lock-team-member';
import { lockOrder } from './find-order';
import { presentOrder } from './present-order';
import { setRider } from './set-rider';

export function assignRider(
  ctx: MemberContext,
  { orderId, riderId }: Input<typeof ordersApi.assignRider>,
): Promise<Order> {
  return transact(ctx, async (tx) => {
    const rider = await lockTeamMember(tx, ctx.store.id, riderId);
    const order = await lockOrder(tx, ctx, orderId);
    if (!isOpen(order.status))
      throw new Refusal('wrong_state', 'This order is finished, so it needs no rider.');
    if (order.fulfilment === 'collection')
      throw new Refusal('wrong_state', 'This order is for collection, so it needs no rider.');
    return presentOrder(tx, ctx, await setRider(tx, ctx, order, rider));
  });
}
