import { isAccountRequired } from '@grocer/core/payments/method-rules';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { prepared } from '../../db/prepared';
import { found } from '../../db/rows';
import { orders } from '../../db/tables/orders';
import { type PaymentMethodRow, paymentMethods } from '../../db/tables/payment-methods';
import type { Tx } from '../../db/transact';
import { createCardUnavailableRefusal, isMethodAvailable } from '../cards/gateway-health';

const MAX_UNPAID_ORDER_COUNT = 3;

const selectMethod = prepared((db) =>
  db
    .select()
    .from(paymentMethods)
    .where(
      and(
        eq(paymentMethods.storeId, sql.placeholder('storeId')),
        eq(paymentMethods.id, sql.placeholder('methodId')),
      ),
    ),
);

/** Returns the payment method, or refuses if it cannot be used now. `customerId` is null for a phone order. */
export async function selectPaymentMethod(
  tx: Tx,
  ctx: MemberContext,
  methodId: string,
  customerId: string | null,
): Promise<PaymentMethodRow> {
  const method = found(await selectMethod(tx, { storeId: ctx.store.id, methodId }), 'payment method');
  if (!method.enabled || (customerId === null && isAccountRequired(method.kind))) {
    throw new Refusal(
      'payment_unavailable',
      "That way to pay isn't available. Choose another.",
      'paymentMethodId',
    );
  }
  if (!isMethodAvailable(ctx, method)) throw createCardUnavailableRefusal();
  if (customerId !== null && (method.kind === 'card' || method.kind === 'custom'))
    await checkUnpaidOrderCount(tx, ctx);
  return method;
}

/** Unpaid orders reserve stock and slots, so each customer may have only a few. */
async function checkUnpaidOrderCount(tx: Tx, { store, userId }: MemberContext): Promise<void> {
  // Serializes the customer's concurrent checkouts, which would otherwise all read the same count.
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`unpaid orders ${store.id} ${userId}`}, 0))`,
  );
  const unpaidOrderCount = await tx.$count(
    orders,
    and(
      eq(orders.storeId, store.id),
      eq(orders.customerId, userId),
      eq(orders.paymentState, 'pending'),
      ne(orders.status, 'delivered'),
    ),
  );
  if (unpaidOrderCount >= MAX_UNPAID_ORDER_COUNT) {
    throw new Refusal(
      'limit_reached',
      `You have ${unpaidOrderCount} orders waiting for payment. Pay for one or cancel it first.`,
      'paymentMethodId',
    );
  }
}
