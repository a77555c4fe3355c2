import type { Customer } from '@grocer/core/customers/api';
import { and, count, eq, isNull, max, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { PAGE_LIMIT } from '../../db/paging';
import { users } from '../../db/tables/auth';
import { orders } from '../../db/tables/orders';
import { memberships } from '../../db/tables/team';
import { wallets } from '../../db/tables/wallets';

export const sortName = sql<string>`lower(${users.name})`;

/** Returns up to `PAGE_LIMIT` customers, sorted by `sortName` and id. Only their orders are aggregated. */
export async function selectCustomers(
  db: Db,
  storeId: string,
  condition: SQL | undefined,
): Promise<Customer[]> {
  const page = db
    .select({
      id: users.id,
      name: users.name,
      email: users.email,
      blocked: memberships.blocked,
      sortName: sortName.as('sort_name'),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.storeId, storeId),
        eq(memberships.role, 'customer'),
        isNull(users.deletedAt),
        condition,
      ),
    )
    .orderBy(sortName, users.id)
    .limit(PAGE_LIMIT)
    .as('page');
  const isCustomerOrder = and(eq(orders.storeId, storeId), eq(orders.customerId, page.id));
  const ifDelivered = sql`filter (where ${eq(orders.status, 'delivered')})`;
  const totals = db
    .select({
      orderCount: count().as('order_count'),
      deliveredOrderCount: sql`count(*) ${ifDelivered}`.mapWith(Number).as('delivered_order_count'),
      totalSpent: sql`coalesce(sum(${orders.total} - ${orders.refunded}) ${ifDelivered}, 0)`
        .mapWith(Number)
        .as('total_spent'),
      lastOrderNumber: max(orders.number).as('last_order_number'),
    })
    .from(orders)
    .where(isCustomerOrder)
    .as('totals');

  const rows = await db
    .select({
      id: page.id,
      name: page.name,
      email: page.email,
      blocked: page.blocked,
      walletBalance: sql`coalesce(${wallets.balance}, 0)`.mapWith(Number),
      orderCount: totals.orderCount,
      deliveredOrderCount: totals.deliveredOrderCount,
      totalSpent: totals.totalSpent,
      lastOrder: { contactName: orders.contactName, phone: orders.phone, createdAt: orders.createdAt },
    })
    .from(page)
    .crossJoinLateral(totals)
    .leftJoin(orders, and(eq(orders.storeId, storeId), eq(orders.number, totals.lastOrderNumber)))
    .leftJoin(wallets, and(eq(wallets.storeId, storeId), eq(wallets.userId, page.id)))
    .orderBy(page.sortName, page.id);
  return rows.map(({ lastOrder, ...customer }) => ({
    ...customer,
    lastOrder: lastOrder && { ...lastOrder, createdAt: lastOrder.createdAt.toISOString() },
  }));
}
