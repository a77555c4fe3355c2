import type { Money } from '@grocer/core/money';
import type { PaymentState } from '@grocer/core/payments/payment-state';
import { Refusal } from '@grocer/core/refusal';
import type { Actor } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import { ledgerEntries } from '../../db/tables/payments';
import type { Tx } from '../../db/transact';

/** Records the cash taken at the door, and gives the order's payment state afterwards. */
export async function collectCash(
  tx: Tx,
  actor: Actor,
  order: OrderRow,
  amount: Money | undefined,
): Promise<PaymentState> {
  if (order.paymentState !== 'cod_due') {
    if (amount)
      throw new Refusal('invalid_input', 'There is no cash to collect for this order.', 'cashCollected');
    return order.paymentState;
  }
  if (amount === undefined) throw new Refusal('invalid_input', 'Enter the cash collected.', 'cashCollected');

  await tx.insert(ledgerEntries).values({
    storeId: order.storeId,
    orderId: order.id,
    kind: 'collected',
    amount,
    userId: actor.userId,
    at: actor.clock.now(),
  });
  return 'collected';
}
