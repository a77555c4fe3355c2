import type { PaymentKind } from '@grocer/core/payments/payment-state';
import { Refusal } from '@grocer/core/refusal';
import { isStaff } from '@grocer/core/team/roles';
import { and, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { prepared } from '../../db/prepared';
import { one } from '../../db/rows';
import { orders } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';

const MAX_PENDING_PAYMENTS = 3;
const MAX_NEW_CASH_ORDERS = 20;

const lockCustomerCheckouts = prepared((db) =>
  db
    .select({ locked: sql`true` })
    .from(sql`pg_advisory_xact_lock(hashtextextended(${sql.placeholder('lockName')}, 0))`),
);

const countUnpaidOrders = prepared((db) =>
  db
    .select({
      pendingCount: sql`count(*) filter (where payment_state = 'pending' and status <> 'delivered')`.mapWith(
        Number,
      ),
      cashCount: sql`count(*) filter (where payment_state = 'cod_due' and status = 'new')`.mapWith(Number),
    })
    .from(orders)
    .where(
      and(eq(orders.storeId, sql.placeholder('storeId')), eq(orders.customerId, sql.placeholder('userId'))),
    ),
);

/** Unpaid orders reserve stock and slots, so a customer may have only a limited number of them. */
export async function limitUnpaidOrders(
  tx: Tx,
  { store, userId, role }: MemberContext,
  kind: PaymentKind,
): Promise<void> {
  if (kind === 'wallet' || isStaff(role)) return;
  // Concurrent checkouts would otherwise all read the same count.
  await lockCustomerCheckouts(tx, { lockName: `unpaid orders ${store.id} ${userId}` });
  const { pendingCount, cashCount } = one(await countUnpaidOrders(tx, { storeId: store.id, userId }));

  if (kind === 'cod' && cashCount >= MAX_NEW_CASH_ORDERS) {
    const message = `You have ${cashCount} cash orders that the shop hasn't started. Pay another way, or cancel one first.`;
    throw new Refusal('limit_reached', message, 'paymentMethodId');
  }
  if (kind !== 'cod' && pendingCount >= MAX_PENDING_PAYMENTS) {
    const message = `You have ${pendingCount} orders waiting for payment. Pay for one or cancel it first.`;
    throw new Refusal('limit_reached', message, 'paymentMethodId');
  }
}
