import type { Product } from '@grocer/core/catalog/product';
import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import type { pickingApi } from '@grocer/core/picking/api';
import { uniqBy } from 'es-toolkit';
import type { MemberContext } from '../../context';
import { getItemById, listOrderItems } from '../../db/order-items';
import { filterProducts } from '../catalog/filter-products';
import { findOrder } from '../orders/find-order';
import { findHeadToken } from '../search/head-token';
import { loadSearchIndex } from '../search/load-index';
import { tokenize } from '../search/tokenize';
import type { BranchKey } from '../stock/move-stock';
import { rankSubstitutes, type ReplacedProduct } from './rank-substitutes';

const SUGGESTION_COUNT = 5;
const CANDIDATES_PER_QUERY = 50;
const MAX_NAME_TOKENS = 6;

export async function suggestSubstitutes(
  ctx: MemberContext,
  { orderId, itemId }: Input<typeof pickingApi.suggestSubstitutes>,
): Promise<Page<Product>> {
  const order = await findOrder(ctx, orderId);
  const item = getItemById(await listOrderItems(ctx.db, order), itemId);
  const branch = { storeId: order.storeId, branchId: order.branchId };
  // A deleted product has no row here, and is matched by the item's name and price alone.
  const [product] = await filterProducts(ctx.db, { ...branch, productIds: [item.productId] });
  const replaced = {
    ...item,
    categoryId: product?.categoryId ?? null,
    containedAllergens: product?.containedAllergens ?? [],
  };

  const candidates = await findByName(ctx, branch, replaced);
  const otherProducts = uniqBy(candidates, ({ id }) => id).filter(({ id }) => id !== item.productId);
  return wholeList(rankSubstitutes(replaced, otherProducts).slice(0, SUGGESTION_COUNT));
}

/** Searches for the name's head noun with each of its tokens: "Greek yoghurt" gives "greek yoghurt" and "yoghurt". */
async function findByName(
  ctx: MemberContext,
  branch: BranchKey,
  { name }: ReplacedProduct,
): Promise<Product[]> {
  const index = await loadSearchIndex(ctx, branch.storeId);
  const headToken = findHeadToken(name) ?? '';
  const productIds = tokenize(name)
    .slice(0, MAX_NAME_TOKENS)
    .map((token) => (token === headToken ? token : `${token} ${headToken}`))
    .flatMap((query) => index.search(query).slice(0, CANDIDATES_PER_QUERY));
  return filterProducts(ctx.db, { ...branch, productIds, active: true, stockStatus: 'in' });
}
