import type { Product } from '@grocer/core/catalog/product';
import type { ProductQuery } from '@grocer/core/catalog/product-query';
import type { Page } from '@grocer/core/page';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import { isStaff, type Role } from '@grocer/core/team/roles';
import type { MemberContext, Services } from '../../context';
import type { Json } from '../../json';
import { loadSearchIndex } from '../search/load-index';
import { recordSearchMiss } from '../search/search-misses';
import { chooseBranch } from '../stores/branches';
import { loadStoreBranches } from '../stores/load-store';
import type { ProductFilters } from './filter-products';
import { loadProducts, PRODUCT_VIEWS, type ProductVersion } from './load-products';
import { pageByRelevance } from './page-by-relevance';
import { pageBySort } from './page-by-sort';

type Query = ProductQuery & Pick<ProductFilters, 'selection'>;

interface Scope {
  storeId: string;
  branchId: string;
  role: Role;
}

export async function listProducts(ctx: MemberContext, query: ProductQuery): Promise<Page<Json<Product>>> {
  const { store, branches, role } = ctx;
  const scope = { storeId: store.id, branchId: chooseBranch(branches, query.branchId).id, role };
  const page = await findPage(ctx, scope, query);
  const view = isStaff(role) ? PRODUCT_VIEWS.staff : PRODUCT_VIEWS.member;
  return { ...page, items: await loadProducts(ctx.db, scope, page.items, view) };
}

export async function listPublicProducts(
  services: Services,
  storeId: string,
  query: Query,
): Promise<Page<Json<ShopProduct>>> {
  const branches = await loadStoreBranches(services.db, storeId);
  const scope: Scope = { storeId, branchId: chooseBranch(branches, query.branchId).id, role: 'customer' };
  const page = await findPage(services, scope, query);
  return { ...page, items: await loadProducts(services.db, scope, page.items, PRODUCT_VIEWS.shop) };
}

async function findPage(
  services: Services,
  { storeId, branchId, role }: Scope,
  { q, sort, cursor, state, ...query }: Query,
): Promise<Page<ProductVersion>> {
  const active = isStaff(role) ? state && state === 'active' : true;
  const filters: ProductFilters = { ...query, storeId, branchId, active };

  const productIds = q ? (await loadSearchIndex(services, storeId)).search(q) : undefined;
  if (q && productIds?.length === 0 && !isStaff(role)) await recordSearchMiss(services, storeId, q);

  return productIds && !sort
    ? pageByRelevance(services.db, productIds, filters, cursor)
    : pageBySort(services.db, sort ?? 'name', { ...filters, productIds }, cursor);
}
