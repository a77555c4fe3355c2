import type { catalogApi } from '@grocer/core/catalog/api';
import type { Product } from '@grocer/core/catalog/product';
import type { Input } from '@grocer/core/endpoint';
import { id, text } from '@grocer/core/fields';
import type { Page } from '@grocer/core/page';
import type { StockStatus } from '@grocer/core/stock/stock-status';
import { isStaff } from '@grocer/core/team/roles';
import { eq, like, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { products, productTypes } from '../../db/tables/catalog';
import { containing, fold } from '../../db/text-match';
import { branchToShow } from '../stores/branches';
import { productAsSeenBy, selectProducts, sellableStock } from './select-products';

const STOCK_FILTERS: Record<StockStatus, SQL> = {
  in: sql`${sellableStock} > 0`,
  low: sql`${sellableStock} <= ${products.lowStock}`,
  out: sql`${sellableStock} <= 0`,
};

const sortKey = z.tuple([text(2000), id]);

export async function listProducts(
  { db, store, role }: MemberContext,
  { q = '', categoryId, kind, stockStatus, state, branchId, cursor }: Input<typeof catalogApi.listProducts>,
): Promise<Page<Product>> {
  const branch = await branchToShow(db, store.id, branchId);
  const last = readCursor(cursor, sortKey);
  const words = fold(q).split(/\s+/).filter(Boolean);

  const rows = await selectProducts(
    db,
    isStaff(role) ? undefined : eq(products.active, true),
    state && eq(products.active, state === 'active'),
    categoryId ? eq(products.categoryId, categoryId) : undefined,
    kind && eq(productTypes.baseKind, kind),
    stockStatus && STOCK_FILTERS[stockStatus],
    last && sql`(${products.searchText}, ${products.id}) > (${last[0]}, ${last[1]})`,
    ...words.map((word) => like(products.searchText, containing(word))),
  )
    .orderBy(products.searchText, products.id)
    .limit(PAGE_LIMIT)
    .execute({ storeId: store.id, branchId: branch.id });

  const page = toPage(rows, (row) => [row.searchText, row.id]);
  return { ...page, items: page.items.map((product) => productAsSeenBy(role, product)) };
}
