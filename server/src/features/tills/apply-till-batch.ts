import { isBundle } from '@grocer/core/catalog/kinds';
import type { Input, Output } from '@grocer/core/endpoint';
import type { Quantity } from '@grocer/core/quantity';
import type { StockChange } from '@grocer/core/stock/api';
import { type DemandLine, negateQuantities, stockDemand } from '@grocer/core/stock/demand';
import type { BatchKind, tillsApi } from '@grocer/core/tills/api';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { TillContext } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { findProductsByCode } from '../catalog/find-by-code';
import { applyCount } from '../stock/count-stock';
import { applyReceipt } from '../stock/receive-stock';
import { type MovementSource, recordMovement } from '../stock/record-movement';

type BatchResult = Output<typeof tillsApi.applyBatch>;

const BATCHES_PER_KEY: RateLimit = { name: 'till-batches', tries: 600, perMinutes: 1 };

/** An unusable item does not fail the batch, because a till also sells goods that are not in the catalog. */
export async function applyTillBatch(
  ctx: TillContext,
  { kind, items }: Input<typeof tillsApi.applyBatch>,
): Promise<BatchResult> {
  const { id: keyId, storeId, branchId, name } = ctx.tillKey;
  const source: MovementSource = { storeId, branchId, note: name, userId: null, at: ctx.clock.now() };
  await spendTry(ctx, BATCHES_PER_KEY, keyId);

  return transact(ctx, async (tx) => {
    const products = await findProductsByCode(tx, source, items);
    const lines: DemandLine[] = [];
    const rejected: BatchResult['rejected'] = [];
    for (const [index, { qty }] of items.entries()) {
      const product = products[index];
      if (!product) {
        rejected.push({ index, message: 'No product has this barcode or SKU.' });
      } else if (!product.sellByWeight && !Number.isInteger(qty)) {
        rejected.push({ index, message: 'qty must be an integer for this product.' });
      } else if (isBundle(product) && kind === 'count') {
        rejected.push({ index, message: 'A bundle has no stock of its own to count.' });
      } else {
        lines.push({ productId: product.id, qty, components: product.bundleItems });
      }
    }
    const applied = lines.length > 0 ? await applyQuantities(tx, source, kind, stockDemand(lines)) : [];
    return { applied, rejected };
  });
}

function applyQuantities(
  tx: Tx,
  source: MovementSource,
  kind: BatchKind,
  quantities: Map<string, Quantity>,
): Promise<StockChange[]> {
  switch (kind) {
    case 'sale':
    case 'waste':
      return recordMovement(tx, { ...source, deltas: negateQuantities(quantities), reason: kind });
    case 'return':
      return recordMovement(tx, { ...source, deltas: quantities, reason: 'cancel' });
    case 'restock':
      return applyReceipt(tx, source, quantities);
    case 'count':
      return applyCount(tx, source, quantities);
  }
}
