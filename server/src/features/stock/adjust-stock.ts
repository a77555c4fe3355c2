import type { Input } from '@grocer/core/endpoint';
import type { stockApi, StockChange } from '@grocer/core/stock/api';
import { sumByProduct } from '@grocer/core/stock/demand';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { transact } from '../../db/transact';
import { applyReceipt } from './receive-stock';
import { getMovementSource, recordMovement } from './record-movement';
import { resolveStockLines } from './stock-lines';

export function adjustStock(
  ctx: MemberContext,
  { productId, delta, reason, ...input }: Input<typeof stockApi.adjust>,
): Promise<StockChange> {
  return transact(ctx, async (tx) => {
    const source = await getMovementSource(tx, ctx, input);
    const lines = await resolveStockLines(tx, source.storeId, [{ productId, qty: delta }], () => 'delta');
    const deltas = sumByProduct(lines);
    if (reason === 'restock') return one(await applyReceipt(tx, source, deltas));
    return one(await recordMovement(tx, { ...source, deltas, reason }));
  });
}
