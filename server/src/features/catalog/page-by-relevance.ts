import { type Page, PAGE_SIZE } from '@grocer/core/page';
import { z } from 'zod';
import type { Db } from '../../db/connect';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { findProductVersions, type ProductFilters } from './filter-products';
import type { ProductVersion } from './load-products';

interface RankedProduct {
  product: ProductVersion;
  rank: number;
}

/** A sold-out match drops this many ranks: below its alternatives, but still on the first screen or two. */
const OUT_OF_STOCK_RANK_PENALTY = 5.5;
const MAX_BATCH_SIZE = 1000;
const rankSchema = z.int().min(0);

/** One page of the `rankedIds` that pass `filters`. The cursor is the last rank returned. */
export async function pageByRelevance(
  db: Db,
  rankedIds: string[],
  filters: ProductFilters,
  cursor: string | undefined,
): Promise<Page<ProductVersion>> {
  const matches: RankedProduct[] = [];
  let offset = (readCursor(cursor, rankSchema) ?? -1) + 1;
  let batchSize = PAGE_LIMIT;

  while (matches.length <= PAGE_SIZE && offset < rankedIds.length) {
    const productIds = rankedIds.slice(offset, offset + batchSize);
    const rows = await findProductVersions(db, { ...filters, productIds });
    const productsById = new Map(rows.map((row) => [row.id, row]));
    for (const [index, productId] of productIds.entries()) {
      const product = productsById.get(productId);
      if (product) matches.push({ product, rank: offset + index });
    }
    offset += batchSize;
    batchSize = Math.min(2 * batchSize, MAX_BATCH_SIZE);
  }

  const { items, nextCursor } = toPage(matches, ({ rank }) => rank);
  items.sort((a, b) => getDisplayRank(a) - getDisplayRank(b));
  return { items: items.map(({ product }) => product), nextCursor };
}

function getDisplayRank({ product, rank }: RankedProduct): number {
  return product.stock > 0 ? rank : rank + OUT_OF_STOCK_RANK_PENALTY;
}
