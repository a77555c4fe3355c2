import assert from 'node:assert';
import { api } from '@grocer/core/api';
import type { Demo } from '../demo';

/** Of the two orders that `secondBranchRider` is carrying, one fails and the other has an item refused. */
export async function createReturns({ secondBranchRider: rider }: Demo): Promise<void> {
  const [failedOrder, order] = (await rider.call(api.orders.list, { status: 'out' })).items;
  assert(failedOrder && order, 'secondBranchRider must have two orders that are out');

  await rider.call(api.doorstep.failAttempt, { orderId: failedOrder.id, reason: 'Nobody home' });

  const orderId = order.id;
  const item = (await rider.call(api.orders.get, { orderId })).items.find(
    ({ suppliedQty }) => suppliedQty > 0,
  );
  assert(item, 'The second order must have a supplied item');
  const lines = [{ itemId: item.id, qty: item.suppliedQty }];
  const { paymentState, due } = await rider.call(api.doorstep.refuseItems, {
    orderId,
    lines,
    reason: 'Damaged',
  });
  const cashCollected = paymentState === 'cod_due' ? due : undefined;
  await rider.call(api.orders.advance, { orderId, status: 'delivered', cashCollected, ageCheck: 'passed' });
}
