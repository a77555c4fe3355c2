import { type ListedOrder, toListedOrder } from '@grocer/core/orders/listed-order';
import { and, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { attachItems } from '../../db/order-items';
import { createRowCache, type RowVersion } from '../../db/row-cache';
import { type OrderItemRow, type OrderRow, orders } from '../../db/tables/orders';
import { orderAsSeenBy } from './present-order';
import { visibleOrders } from './visibility';

const orderCache = createRowCache<RowVersion & { order: ListedOrder }>({
  maxBytes: 20e6,
  estimateBytes: ({ order }) => 2000 + 300 * order.items.length,
});

/** Unlike `orders.version`, this also changes when an account's personal data is erased. */
export const orderRowVersion = sql<string>`${orders}.xmin`;

/** Completes `versions` to orders, in order. The cache is per viewer, since viewers see different fields. */
export async function loadListedOrders(ctx: MemberContext, versions: RowVersion[]): Promise<ListedOrder[]> {
  const entries = await orderCache.getRows(versions, {
    keyPrefix: `${ctx.role}:${ctx.userId}:`,
    async loadRows(orderIds) {
      const rows = await ctx.db
        .select({ ...getTableColumns(orders), rowVersion: orderRowVersion })
        .from(orders)
        .where(and(visibleOrders(ctx), inArray(orders.id, orderIds)));
      return (await attachItems(ctx.db, ctx.store.id, rows)).map((row) => ({
        id: row.id,
        version: row.rowVersion,
        order: presentListedOrder(ctx, row, row.items),
      }));
    },
  });
  return versions.flatMap(({ id }) => entries.get(id)?.order ?? []);
}

function presentListedOrder(ctx: MemberContext, row: OrderRow, items: OrderItemRow[]): ListedOrder {
  const order = toListedOrder(orderAsSeenBy(ctx, row, items));
  // Freezing lets the HTTP layer reuse the order's JSON.
  return Object.freeze(row.customerId === ctx.userId ? order : { ...order, thumbnails: [] });
}
