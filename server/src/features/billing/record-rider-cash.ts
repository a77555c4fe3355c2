import type { Money } from '@grocer/core/money';
import type { Actor } from '../../context';
import { cashCollections } from '../../db/tables/cash';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';

/**
 * Adds `amount` to the next cash-up of the order's rider, also when staff entered it on the rider's behalf.
 * `order` must be as it was before the cash was collected.
 */
export async function recordRiderCash(
  tx: Tx,
  { clock }: Actor,
  { storeId, id: orderId, riderId, paymentState, due }: OrderRow,
  amount: Money | undefined,
): Promise<void> {
  if (riderId === null || paymentState !== 'cod_due' || amount === undefined) return;
  await tx
    .insert(cashCollections)
    .values({ storeId, orderId, riderId, due, amount, collectedAt: clock.now() });
}
