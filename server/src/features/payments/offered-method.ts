import { Refusal } from '@grocer/core/refusal';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { found } from '../../db/rows';
import { type PaymentMethodRow, paymentMethods } from '../../db/tables/payment-methods';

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

export async function offeredMethod(db: Db, storeId: string, methodId: string): Promise<PaymentMethodRow> {
  const method = found(await selectMethod(db, { storeId, methodId }), 'payment method');
  if (!method.enabled || method.kind !== 'cod') {
    throw new Refusal(
      'payment_unavailable',
      "That way to pay isn't available. Choose another.",
      'paymentMethodId',
    );
  }
  return method;
}
