import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import type { Quantity } from '@grocer/core/quantity';
import { Refusal } from '@grocer/core/refusal';
import type { stockApi, StockChange } from '@grocer/core/stock/api';
import { sumByProduct } from '@grocer/core/stock/demand';
import { getExpiryStatus } from '@grocer/core/stock/expiry';
import { getStoreDate } from '../../calendar';
import type { MemberContext } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { addLots, settleLots } from './lots';
import { getMovementSource, type MovementSource, recordMovement } from './record-movement';
import { resolveStockLines } from './stock-lines';

export function receiveStock(
  ctx: MemberContext,
  { items, ...input }: Input<typeof stockApi.receive>,
): Promise<Page<StockChange>> {
  return transact(ctx, async (tx) => {
    const today = getStoreDate(ctx);
    const expiredIndex = items.findIndex(({ useBy }) => useBy && getExpiryStatus(useBy, today) === 'expired');
    if (expiredIndex >= 0) {
      throw new Refusal('invalid_input', 'That date has passed.', `items.${expiredIndex}.useBy`);
    }
    const source = await getMovementSource(tx, ctx, input);
    const lines = await resolveStockLines(tx, source.storeId, items);
    const changes = await applyReceipt(tx, source, sumByProduct(lines));
    const lots = items.flatMap(({ useBy, ...item }) => (useBy ? [{ ...item, useBy }] : []));
    await addLots(tx, source, lots);
    return wholeList(changes);
  });
}

export async function applyReceipt(
  tx: Tx,
  source: MovementSource,
  deltas: ReadonlyMap<string, Quantity>,
): Promise<StockChange[]> {
  await settleLots(tx, source, [...deltas.keys()]);
  return recordMovement(tx, { ...source, deltas, reason: 'restock' });
}
