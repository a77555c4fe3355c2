import { PAYMENT_TIMEOUT_MINUTES } from '@grocer/core/cards/charge';
import { isAwaitingCardPayment } from '@grocer/core/payments/payment-state';
import type { Services } from '../../context';
import type { ChargeRow } from '../../db/tables/cards';
import { transact } from '../../db/transact';
import { cancelLockedOrder } from '../orders/cancel-order';
import { lockOrderById } from '../orders/find-order';

export const PAYMENT_TIMEOUT_REASON = `The card payment wasn't made within ${PAYMENT_TIMEOUT_MINUTES} minutes.`;

/** Cancels the charge's order, if it has one that is still awaiting payment. */
export async function cancelUnpaidOrder(
  services: Services,
  { storeId, orderId }: ChargeRow,
  reason: string,
): Promise<void> {
  if (!orderId) return;
  await transact({ db: services.db }, async (tx) => {
    const order = await lockOrderById(tx, storeId, orderId);
    if (isAwaitingCardPayment(order))
      await cancelLockedOrder(tx, { ...services, userId: null }, order, reason);
  });
}
