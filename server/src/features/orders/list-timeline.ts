import type { Input } from '@grocer/core/endpoint';
import type { ordersApi } from '@grocer/core/orders/api';
import type { TimelineEntry } from '@grocer/core/orders/order';
import { type Page, wholeList } from '@grocer/core/page';
import { isStaff } from '@grocer/core/team/roles';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { users } from '../../db/tables/auth';
import { orderEvents } from '../../db/tables/order-events';
import { findOrder } from './find-order';

export async function listTimeline(
  ctx: MemberContext,
  { orderId }: Input<typeof ordersApi.listTimeline>,
): Promise<Page<TimelineEntry>> {
  const order = await findOrder(ctx, orderId);
  const rows = await ctx.db
    .select({ event: orderEvents, by: users.name })
    .from(orderEvents)
    .leftJoin(users, eq(users.id, orderEvents.userId))
    .where(and(eq(orderEvents.storeId, order.storeId), eq(orderEvents.orderId, order.id)))
    .orderBy(orderEvents.id);
  return wholeList(
    rows.map(({ event, by }) => ({
      ...event,
      at: event.at.toISOString(),
      by: isStaff(ctx.role) ? by : null,
    })),
  );
}
