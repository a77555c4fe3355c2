import type { OrderFilters } from '@grocer/core/orders/api';
import { isStaff } from '@grocer/core/team/roles';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isClosedOrOpen, isUnsettled, orders } from '../../db/tables/orders';
import { containing } from '../../db/text-match';
import { visibleOrders } from './visibility';

export function filterOrders(
  ctx: MemberContext,
  { branchId, date, q, payment }: OrderFilters,
): SQL | undefined {
  return and(
    visibleOrders(ctx),
    branchId ? eq(orders.branchId, branchId) : undefined,
    date ? eq(orders.slotDate, date) : undefined,
    q ? matchNumberOrName(ctx, q) : undefined,
    payment && isUnsettled(orders),
  );
}

function matchNumberOrName({ role, userId }: MemberContext, q: string): SQL | undefined {
  const digits = /^#?(\d{1,9})$/.exec(q)?.[1];
  if (digits) return eq(orders.number, Number(digits));
  // A match would tell a rider the name on a closed order, which they may no longer see.
  return and(
    sql`${orders.contactName} ilike any(${sql.param(getNamePatterns(q))})`,
    isClosedOrOpen,
    isStaff(role) ? undefined : eq(orders.customerId, userId),
  );
}

/**
 * One or two letters match only the start of a word, because elsewhere they form no trigram to look up.
 * Scripts without letter case match anywhere, since their names are often written without spaces.
 */
function getNamePatterns(q: string): string[] {
  return /^\p{Cased_Letter}{1,2}$/u.test(q) ? [`${q}%`, `% ${q}%`, `%-${q}%`] : [containing(q)];
}
