import type { Input } from '@grocer/core/endpoint';
import { instant } from '@grocer/core/fields';
import type { ordersApi } from '@grocer/core/orders/api';
import { getListedStatuses } from '@grocer/core/orders/board';
import type { ListedOrder } from '@grocer/core/orders/listed-order';
import { isOpen } from '@grocer/core/orders/status';
import type { Page } from '@grocer/core/page';
import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context';
import { selectAsJson } from '../../db/json-rows';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { orders } from '../../db/tables/orders';
import type { Json } from '../../json';
import { filterOrders } from './filter-orders';
import { loadListedOrders, orderRowVersion } from './load-listed-orders';

const sortKey = z.object({ slotStartsAt: instant, number: z.int32() });

export async function listOrders(
  ctx: MemberContext,
  { status, customerId, mine, omit, cursor, ...filters }: Input<typeof ordersApi.list>,
): Promise<Page<Json<ListedOrder>>> {
  const last = readCursor(cursor, sortKey);
  const sort =
    status && isOpen(status)
      ? {
          by: [orders.slotStartsAt, orders.number],
          rest:
            last && sql`(${orders.slotStartsAt}, ${orders.number}) > (${last.slotStartsAt}, ${last.number})`,
        }
      : { by: [desc(orders.number)], rest: last && lt(orders.number, last.number) };

  const query = ctx.db
    .select({
      id: orders.id,
      version: orderRowVersion,
      slotStartsAt: orders.slotStartsAt,
      number: orders.number,
    })
    .from(orders)
    .where(
      and(
        filterOrders(ctx, filters),
        status && inArray(orders.status, getListedStatuses(status)),
        customerId ? eq(orders.customerId, customerId) : undefined,
        mine && eq(mine === 'placed' ? orders.customerId : orders.riderId, ctx.userId),
        sort.rest,
      ),
    )
    .orderBy(...sort.by)
    .limit(PAGE_LIMIT);
  const page = toPage(await selectAsJson(ctx.db, query), ({ slotStartsAt, number }) => ({
    slotStartsAt: new Date(slotStartsAt),
    number,
  }));
  return { ...page, items: await loadListedOrders(ctx, page.items, { omitItems: omit === 'items' }) };
}
