import type { ProductSort } from '@grocer/core/catalog/product-query';
import { id, text } from '@grocer/core/fields';
import type { Page } from '@grocer/core/page';
import { z } from 'zod';
import type { Db } from '../../db/connect';
import { readCursor, toPage } from '../../db/paging';
import { findProductVersions, type ProductFilters, type SortKey } from './filter-products';
import type { ProductVersion } from './load-products';

const priceKey = z.compile(z.tuple([z.string().regex(/^\d{1,15}$/), id]));

const SORT_KEY_SCHEMAS: Record<ProductSort, z.ZodType<SortKey>> = {
  name: z.compile(z.tuple([text(4000), id])),
  'price-low': priceKey,
  'price-high': priceKey,
  newest: z.compile(z.tuple([id, id])),
};

export async function pageBySort(
  db: Db,
  sort: ProductSort,
  filters: ProductFilters,
  cursor: string | undefined,
): Promise<Page<ProductVersion>> {
  const lastKey = readCursor(cursor, SORT_KEY_SCHEMAS[sort]);
  const versions = await findProductVersions(db, filters, { sort, lastKey });
  return toPage(versions, (row): SortKey => [row.sortValue, row.id]);
}
