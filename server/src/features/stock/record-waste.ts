import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import type { stockApi, StockChange } from '@grocer/core/stock/api';
import { negateQuantities, sumByProduct } from '@grocer/core/stock/demand';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { getMovementSource, recordMovement } from './record-movement';
import { resolveStockLines } from './stock-lines';

export function recordWaste(
  ctx: MemberContext,
  { items, ...input }: Input<typeof stockApi.recordWaste>,
): Promise<Page<StockChange>> {
  return transact(ctx, async (tx) => {
    const source = await getMovementSource(tx, ctx, input);
    const lines = await resolveStockLines(tx, source.storeId, items);
    const deltas = negateQuantities(sumByProduct(lines));
    return wholeList(await recordMovement(tx, { ...source, deltas, reason: 'waste' }));
  });
}
