import type { StockChange } from '@grocer/core/stock/api';
import type { MemberContext } from '../../context';
import type { Tx } from '../../db/transact';
import { branchToChange } from '../stores/branches';
import { type Movement, moveStock } from './move-stock';

/** Where, when and by whom a movement is made. */
export type MovementSource = Pick<Movement, 'storeId' | 'branchId' | 'note' | 'userId' | 'at'>;

export async function getMovementSource(
  tx: Tx,
  { store, userId, clock }: MemberContext,
  { branchId, note }: { branchId?: string; note?: string },
): Promise<MovementSource> {
  const branch = await branchToChange(tx, store.id, branchId);
  return { storeId: store.id, branchId: branch.id, note, userId, at: clock.now() };
}

/** Calls `moveStock`, and returns the result in the shape of the API. */
export async function recordMovement(tx: Tx, movement: Movement): Promise<StockChange[]> {
  const stockByProduct = await moveStock(tx, movement);
  return [...movement.deltas].map(([productId, delta]) => ({
    productId,
    delta,
    stock: stockByProduct.get(productId) ?? 0,
  }));
}
