import { isOpen } from '@grocer/core/orders/status';
import { getRefundTotal } from '@grocer/core/payments/payment-state';
import { rollupQueue } from '../../db/tables/analytics';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';

/** Records what the change from `before` to `order` adds to the rollups, which cover only closed orders. */
export async function queueRollupChange(tx: Tx, before: OrderRow, order: OrderRow): Promise<void> {
  if (isOpen(order.status)) return;
  const isClosing = isOpen(before.status);
  const recorded = isClosing ? { total: 0, refunded: 0, writtenOff: 0 } : before;
  const refundedDelta = getRefundTotal(order) - getRefundTotal(recorded);
  const revenueDelta = order.total - order.refunded - (recorded.total - recorded.refunded);
  await tx
    .insert(rollupQueue)
    .values({ storeId: order.storeId, orderId: order.id, isClosing, revenueDelta, refundedDelta });
}
