import { type ListedOrder, listedOrder, toListedOrder } from '@grocer/core/orders/listed-order';
import { and, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { attachItems } from '../../db/order-items';
import { createRowCache, type RowVersion } from '../../db/row-cache';
import { type OrderItemRow, type OrderRow, orders } from '../../db/tables/orders';
import { createStringifier, type Json } from '../../json';
import { orderAsSeenBy } from './present-order';
import { visibleOrders } from './visibility';

interface ListOptions {
  omitItems: boolean;
}

const orderCache = createRowCache<Json<ListedOrder>>({
  maxBytes: 10e6,
  estimateBytes: (json) => json.length,
});
const stringifyOrder = createStringifier(listedOrder);

/** Unlike `orders.version`, this also changes when an account's personal data is erased. */
export const orderRowVersion = sql<string>`${orders}.xmin`;

/** Completes `versions` to orders, in order. The cache is per viewer, since viewers see different fields. */
export async function loadListedOrders(
  ctx: MemberContext,
  versions: RowVersion[],
  options: ListOptions,
): Promise<Json<ListedOrder>[]> {
  const values = await orderCache.getValues(versions, {
    keyPrefix: `${ctx.role}:${ctx.userId}:${options.omitItems}`,
    async loadRows(orderIds) {
      const rows = await ctx.db
        .select({ ...getTableColumns(orders), rowVersion: orderRowVersion })
        .from(orders)
        .where(and(visibleOrders(ctx), inArray(orders.id, orderIds)));
      return (await attachItems(ctx.db, ctx.store.id, rows)).map((row) => ({
        id: row.id,
        version: row.rowVersion,
        value: stringifyOrder(presentListedOrder(ctx, row, options)),
      }));
    },
  });
  return values.filter((json) => json !== undefined);
}

function presentListedOrder(
  ctx: MemberContext,
  row: OrderRow & { items: OrderItemRow[] },
  { omitItems }: ListOptions,
): ListedOrder {
  const order = toListedOrder(orderAsSeenBy(ctx, row, row.items));
  return {
    ...order,
    items: omitItems ? [] : order.items,
    thumbnails: row.customerId === ctx.userId ? order.thumbnails : [],
  };
}
