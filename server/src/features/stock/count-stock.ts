import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import { addQuantities, type Quantity } from '@grocer/core/quantity';
import type { stockApi, StockChange } from '@grocer/core/stock/api';
import { sumByProduct } from '@grocer/core/stock/demand';
import type { MemberContext } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { getUnpickedDemand } from './get-unpicked-demand';
import { lockStockLevels } from './lock-stock-levels';
import { getMovementSource, type MovementSource, recordMovement } from './record-movement';
import { resolveStockLines } from './stock-lines';

export function countStock(
  ctx: MemberContext,
  { items, ...input }: Input<typeof stockApi.count>,
): Promise<Page<StockChange>> {
  return transact(ctx, async (tx) => {
    const source = await getMovementSource(tx, ctx, input);
    const lines = await resolveStockLines(tx, source.storeId, items);
    return wholeList(await applyCount(tx, source, sumByProduct(lines)));
  });
}

/** Sets each product's stock to its quantity in `counts`, less unpicked demand. */
export async function applyCount(
  tx: Tx,
  source: MovementSource,
  counts: ReadonlyMap<string, Quantity>,
): Promise<StockChange[]> {
  const productIds = [...counts.keys()];
  // Locking first means that a concurrent order or cancellation is in both figures, or in neither.
  const stock = await lockStockLevels(tx, source, productIds);
  const unpicked = await getUnpickedDemand(tx, source, productIds);

  const deltas = new Map<string, Quantity>();
  for (const [productId, countedQty] of counts) {
    const expectedQty = addQuantities(stock.get(productId) ?? 0, unpicked.get(productId) ?? 0);
    deltas.set(productId, addQuantities(countedQty, -expectedQty));
  }
  return recordMovement(tx, { ...source, deltas, reason: 'count' });
}
