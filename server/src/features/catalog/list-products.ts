import type { Product } from '@grocer/core/catalog/product';
import type { ProductQuery } from '@grocer/core/catalog/product-query';
import type { Page } from '@grocer/core/page';
import { isStaff, type Role } from '@grocer/core/team/roles';
import type { BranchState, MemberContext, Services } from '../../context';
import { loadSearchIndex } from '../search/load-index';
import { recordSearchMiss } from '../search/search-misses';
import { chooseBranch } from '../stores/branches';
import { loadStoreBranches } from '../stores/load-store';
import type { ProductFilters } from './filter-products';
import { pageByRelevance } from './page-by-relevance';
import { pageBySort } from './page-by-sort';
import { productAsSeenBy } from './select-products';

type Query = ProductQuery & Pick<ProductFilters, 'selection'>;

export function listProducts(ctx: MemberContext, query: ProductQuery): Promise<Page<Product>> {
  return findProducts(ctx, { storeId: ctx.store.id, role: ctx.role, branches: ctx.branches }, query);
}

export async function listPublicProducts(
  services: Services,
  storeId: string,
  query: Query,
): Promise<Page<Product>> {
  const branches = await loadStoreBranches(services.db, storeId);
  return findProducts(services, { storeId, role: 'customer', branches }, query);
}

async function findProducts(
  services: Services,
  { storeId, role, branches }: { storeId: string; role: Role; branches: BranchState[] },
  { q, sort, cursor, state, branchId, ...query }: Query,
): Promise<Page<Product>> {
  const active = isStaff(role) ? state && state === 'active' : true;
  const filters: ProductFilters = {
    ...query,
    storeId,
    branchId: chooseBranch(branches, branchId).id,
    active,
  };

  const productIds = q ? (await loadSearchIndex(services, storeId)).search(q) : undefined;
  if (q && productIds?.length === 0 && !isStaff(role)) await recordSearchMiss(services, storeId, q);

  const page =
    productIds && !sort
      ? await pageByRelevance(services.db, productIds, filters, cursor)
      : await pageBySort(services.db, sort ?? 'name', { ...filters, productIds }, cursor);
  return { ...page, items: page.items.map((product) => productAsSeenBy(role, product)) };
}
