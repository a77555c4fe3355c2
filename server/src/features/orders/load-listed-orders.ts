import { type ListedOrder, toListedOrder } from '@grocer/core/orders/listed-order';
import { and, inArray, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { MemberContext } from '../../context';
import { createRowCache, type RowVersion } from '../../db/row-cache';
import { type OrderItemRow, type OrderRow, orders } from '../../db/tables/orders';
import { listItems, orderAsSeenBy } from './present-order';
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
        .select({ row: orders, version: orderRowVersion })
        .from(orders)
        .where(and(visibleOrders(ctx), inArray(orders.id, orderIds)));
      const itemsByOrderId = groupBy(await listItems(ctx.db, ctx.store.id, orderIds), (item) => item.orderId);
      return rows.map(({ row, version }) => ({
        id: row.id,
        version,
        order: presentListedOrder(ctx, row, itemsByOrderId[row.id] ?? []),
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
