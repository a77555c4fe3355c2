import { inserter } from '../../db/inserter';
import { type PriceChangeRow, priceChanges } from '../../db/tables/audit';
import type { Tx } from '../../db/transact';

const insertPriceChanges = inserter(priceChanges);

/** Skips unchanged prices. The log shows all changes with the same `batch` values as one entry. */
export async function recordPriceChanges(
  tx: Tx,
  batch: Pick<PriceChangeRow, 'storeId' | 'userId' | 'source' | 'at'>,
  changes: Pick<PriceChangeRow, 'productId' | 'oldPrice' | 'newPrice'>[],
): Promise<void> {
  const rows = changes
    .filter(({ oldPrice, newPrice }) => oldPrice !== newPrice)
    .map((change) => ({ ...batch, ...change }));
  if (rows.length > 0) await insertPriceChanges(tx, rows);
}
