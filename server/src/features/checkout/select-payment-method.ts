import { isAccountRequired } from '@grocer/core/payments/method-rules';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { preparedJson } from '../../db/json-rows';
import { found } from '../../db/rows';
import { type PaymentMethodRow, paymentMethods } from '../../db/tables/payment-methods';
import type { Tx } from '../../db/transact';
import { createCardUnavailableRefusal, isMethodAvailable } from '../cards/gateway-health';

const selectMethod = preparedJson((db) =>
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
  return method;
}
