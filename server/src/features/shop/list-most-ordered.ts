import type { Input } from '@grocer/core/endpoint';
import type { ProductIdList, shopApi } from '@grocer/core/shop/api';
import { and, count, desc, eq, gt, max, ne } from 'drizzle-orm';
import type { MemberContext, PublicContext } from '../../context';
import type { Db } from '../../db/connect';
import { orderItems, orders } from '../../db/tables/orders';
import { loadStore } from '../stores/load-store';

interface RankingOptions {
  storeId: string;
  customerId?: string;
  /** How many of the latest orders are counted, so that the cost does not grow with the store's history. */
  orderLimit: number;
  productLimit: number;
}

export async function listBestSellers(
  { db }: PublicContext,
  { storeId }: Input<typeof shopApi.listBestSellers>,
): Promise<ProductIdList> {
  const store = await loadStore(db, storeId);
  return listMostOrdered(db, { storeId: store.id, orderLimit: 200, productLimit: 48 });
}

export function listPurchased({ db, store, userId }: MemberContext): Promise<ProductIdList> {
  return listMostOrdered(db, { storeId: store.id, customerId: userId, orderLimit: 20, productLimit: 120 });
}

async function listMostOrdered(
  db: Db,
  { storeId, customerId, orderLimit, productLimit }: RankingOptions,
): Promise<ProductIdList> {
  const recentOrders = db
    .select({ id: orders.id, number: orders.number })
    .from(orders)
    .where(
      and(
        eq(orders.storeId, storeId),
        customerId ? eq(orders.customerId, customerId) : undefined,
        ne(orders.status, 'cancelled'),
      ),
    )
    .orderBy(desc(orders.number))
    .limit(orderLimit)
    .as('recent_orders');

  const rows = await db
    .select({ productId: orderItems.productId })
    .from(recentOrders)
    .innerJoin(orderItems, and(eq(orderItems.storeId, storeId), eq(orderItems.orderId, recentOrders.id)))
    .where(gt(orderItems.suppliedQty, 0))
    .groupBy(orderItems.productId)
    .orderBy(desc(count()), desc(max(recentOrders.number)), orderItems.productId)
    .limit(productLimit);
  return { productIds: rows.map((row) => row.productId) };
}
