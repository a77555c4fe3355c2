import type { OrderFilters } from '@grocer/core/orders/api';
import { and, eq, ilike, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isUnsettled, orders } from '../../db/tables/orders';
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
    q ? byNumberOrName(q) : undefined,
    payment && isUnsettled(orders),
  );
}

function byNumberOrName(q: string): SQL {
  const digits = /^#?(\d{1,9})$/.exec(q)?.[1];
  return digits ? eq(orders.number, Number(digits)) : ilike(orders.contactName, containing(q));
}
