import type { Product } from '@grocer/core/catalog/product';
import type { ProductQuery } from '@grocer/core/catalog/product-query';
import { id, text } from '@grocer/core/fields';
import type { Page } from '@grocer/core/page';
import { isStaff, type Role } from '@grocer/core/team/roles';
import { z } from 'zod';
import type { MemberContext, Services } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import { loadSearchIndex } from '../search/load-index';
import { recordSearchMiss } from '../search/search-misses';
import { branchToShow } from '../stores/branches';
import { filterProducts, type ProductFilters } from './filter-products';
import { pageByRelevance } from './page-by-relevance';
import { productAsSeenBy } from './select-products';

const sortKeySchema = z.object({ id, sortName: text(4000), price: z.int() });

export function listProducts(ctx: MemberContext, query: ProductQuery): Promise<Page<Product>> {
  return findProducts(ctx, { storeId: ctx.store.id, role: ctx.role }, query);
}

/** A guest is given the `customer` role. */
export async function findProducts(
  services: Services,
  { storeId, role }: { storeId: string; role: Role },
  { q, sort, cursor, state, branchId, ...query }: ProductQuery & Pick<ProductFilters, 'selection'>,
): Promise<Page<Product>> {
  const { db } = services;
  const branch = await branchToShow(db, storeId, branchId);
  const active = isStaff(role) ? state && state === 'active' : true;
  const filters: ProductFilters = { ...query, storeId, branchId: branch.id, active };

  const productIds = q ? (await loadSearchIndex(services, storeId)).search(q) : undefined;
  if (q && productIds?.length === 0 && !isStaff(role)) await recordSearchMiss(services, storeId, q);

  let page: Page<Product>;
  if (productIds && !sort) {
    page = await pageByRelevance(db, productIds, filters, cursor);
  } else {
    const paging = { sort: sort ?? 'name', lastKey: readCursor(cursor, sortKeySchema) };
    page = toPage(await filterProducts(db, { ...filters, productIds }, paging), (row) =>
      sortKeySchema.parse(row),
    );
  }
  return { ...page, items: page.items.map((product) => productAsSeenBy(role, product)) };
}
