import type { PaymentKind } from '@grocer/core/payments/payment-state';
import { Refusal } from '@grocer/core/refusal';
import { isStaff } from '@grocer/core/team/roles';
import { and, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { runPipelined } from '../../db/pipeline';
import { preparedTuples } from '../../db/prepared';
import { one } from '../../db/rows';
import { orders } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';

interface UnpaidOrderCounts {
  pendingCount: number;
  cashCount: number;
}

const MAX_PENDING_PAYMENTS = 3;
const MAX_NEW_CASH_ORDERS = 20;

const lockCustomerCheckouts = preparedTuples((db) =>
  db.select({}).from(sql`pg_advisory_xact_lock(hashtextextended(${sql.placeholder('lockName')}, 0))`),
);

const selectCounts = preparedTuples<[pendingCount: number, cashCount: number]>((db) =>
  db
    .select({
      pendingCount: sql`count(*) filter (where payment_state = 'pending' and status <> 'delivered')::integer`,
      cashCount: sql`count(*) filter (where payment_state = 'cod_due' and status = 'new')::integer`,
    })
    .from(orders)
    .where(
      and(eq(orders.storeId, sql.placeholder('storeId')), eq(orders.customerId, sql.placeholder('userId'))),
    ),
);

/** Counts the caller's orders that the limits apply to. Staff have no limits. */
export async function countUnpaidOrders(
  tx: Tx,
  { store, userId, role }: MemberContext,
): Promise<UnpaidOrderCounts> {
  if (isStaff(role)) return { pendingCount: 0, cashCount: 0 };
  const [, rows] = await runPipelined(tx, [
    // Concurrent checkouts would otherwise all read the same counts.
    () => lockCustomerCheckouts(tx, { lockName: `unpaid orders ${store.id} ${userId}` }),
    () => selectCounts(tx, { storeId: store.id, userId }),
  ]);
  const [pendingCount, cashCount] = one(rows);
  return { pendingCount, cashCount };
}

/** Unpaid orders reserve stock and slots, so a customer may have only a limited number of them. */
export function checkUnpaidOrderLimit(
  { pendingCount, cashCount }: UnpaidOrderCounts,
  kind: PaymentKind,
): void {
  if (kind === 'wallet') return;
  if (kind === 'cod' && cashCount >= MAX_NEW_CASH_ORDERS) {
    const message = `You have ${cashCount} cash orders that the shop hasn't started. Pay another way, or cancel one first.`;
    throw new Refusal('limit_reached', message, 'paymentMethodId');
  }
  if (kind !== 'cod' && pendingCount >= MAX_PENDING_PAYMENTS) {
    const message = `You have ${pendingCount} orders waiting for payment. Pay for one or cancel it first.`;
    throw new Refusal('limit_reached', message, 'paymentMethodId');
  }
}
