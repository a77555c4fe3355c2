import type { Quantity } from '@grocer/core/quantity';
import type { Actor } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { type Movement, moveStock } from '../stock/move-stock';
/** Moves stock at the order's branch, and returns the new stock by product id. Deltas of 0 are not recorded. */
export async function moveOrderStock(
  tx: Tx,
  { userId, clock }: Actor,
  { storeId, branchId, id: orderId }: OrderRow,
  movement: Pick<Movement, 'deltas' | 'reason' | 'note'>,
): Promise<Map<string, Quantity>> {
  const deltas = new Map([...movement.deltas].filter(([, delta]) => delta !== 0));
  if (deltas.size === 0) return new Map();
  return moveStock(tx, { ...movement, deltas, storeId, branchId, orderId, userId, at: clock.now() });
}
