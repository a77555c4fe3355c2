import { MAX_WALK_ORDERS, type Walk, type WalkProduct } from '@grocer/core/picking/walk';
import { and, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { categories, products } from '../../db/tables/catalog';
import { orders } from '../../db/tables/orders';
import { containedAllergens } from '../catalog/select-products';
import { presentOrders } from '../orders/present-order';
import { isInWalk } from './claim-orders';
import { getScaleLabelLayout } from './scale-label-layout';

/** Sorts "A2" before "A10". */
const SHELF_COLLATOR = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

export async function getWalk(ctx: MemberContext): Promise<Walk> {
  const rows = await ctx.db
    .select()
    .from(orders)
    .where(isInWalk(ctx))
    .orderBy(orders.crateNumber)
    .limit(MAX_WALK_ORDERS);
  const walkOrders = await presentOrders(ctx, rows);
  const items = walkOrders.flatMap((order) => order.items);
  const productIds = items.flatMap((item) => [item, ...item.components]).map(({ productId }) => productId);
  return {
    orders: walkOrders,
    products: await listInShelfOrder(ctx, productIds),
    scaleLabelLayout: await getScaleLabelLayout(ctx),
  };
}

/** Includes archived products. Those without a shelf come last, by category and name. */
async function listInShelfOrder({ db, store }: MemberContext, productIds: string[]): Promise<WalkProduct[]> {
  const { id, sku, barcodes, price, brand, packSize, shelf } = products;
  const rows = await db
    .select({ id, sku, barcodes, price, brand, packSize, shelf, containedAllergens })
    .from(products)
    .leftJoin(categories, and(eq(categories.storeId, store.id), eq(categories.id, products.categoryId)))
    .where(and(eq(products.storeId, store.id), sql`${id} = any(${sql.param(productIds)})`))
    .orderBy(categories.sort, products.sortName)
    .execute({ storeId: store.id });
  return rows.toSorted(
    (a, b) => Number(a.shelf === '') - Number(b.shelf === '') || SHELF_COLLATOR.compare(a.shelf, b.shelf),
  );
}
