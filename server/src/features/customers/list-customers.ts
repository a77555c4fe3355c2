import type { Customer, customersApi } from '@grocer/core/customers/api';
import type { Input } from '@grocer/core/endpoint';
import { id, text } from '@grocer/core/fields';
import type { Page } from '@grocer/core/page';
import { and, desc, eq, ilike, like, or, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import { users } from '../../db/tables/auth';
import { orders } from '../../db/tables/orders';
import { memberships } from '../../db/tables/team';
import { containing } from '../../db/text-match';
import { selectCustomers, sortName } from './select-customers';

const PHONE_QUERY = /^[+(]?\d[\d ()./-]{2,}$/;

const sortKey = z.object({ name: text(254), id });

export async function listCustomers(
  ctx: MemberContext,
  { q, status, cursor }: Input<typeof customersApi.list>,
): Promise<Page<Customer>> {
  const last = readCursor(cursor, sortKey);
  const customers = await selectCustomers(
    ctx.db,
    ctx.store.id,
    and(
      q ? matchSearchText(ctx, q) : undefined,
      status && eq(memberships.blocked, true),
      last && sql`(${sortName}, ${users.id}) > (lower(${last.name}), ${last.id})`,
    ),
  );
  return toPage(customers, (customer) => ({ name: customer.name, id: customer.id }));
}

function matchSearchText({ db, store }: MemberContext, q: string): SQL | undefined {
  const matchesContact = PHONE_QUERY.test(q)
    ? like(sql`translate(${orders.phone}, ' ()./-', '')`, containing(q.replaceAll(/\D/g, '')))
    : ilike(orders.contactName, containing(q));
  // Only each customer's latest order is read, so the cost does not grow with the store's history.
  const latestOrderMatches = db
    .select({ matchesContact })
    .from(orders)
    .where(and(eq(orders.storeId, store.id), eq(orders.customerId, memberships.userId)))
    .orderBy(desc(orders.number))
    .limit(1);
  return or(ilike(users.name, containing(q)), ilike(users.email, containing(q)), sql`${latestOrderMatches}`);
}
