import { isWithinHoldLifetime, MAX_CARD_LEAD_DAYS, type ReturnTarget } from '@grocer/core/cards/charge';
import type { Money } from '@grocer/core/money';
import type { Fulfilment } from '@grocer/core/orders/fulfilment';
import { getPaymentLabel } from '@grocer/core/payments/method-rules';
import { isAwaitingCardPayment, summarizePayment } from '@grocer/core/payments/payment-state';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { PaymentMethodRow } from '../../db/tables/payment-methods';
import type { Tx } from '../../db/transact';
import { payFromWallet } from '../billing/wallet-payment';
import { insertCharge } from '../cards/create-charge';

type PaymentColumns = Pick<OrderRow, 'paymentKind' | 'paymentLabel' | 'paymentState' | 'paid' | 'due'>;

/** A wallet order is inserted as paid. If `startPayment` cannot debit the wallet, the transaction rolls back. */
export function getInitialPaymentColumns(
  method: PaymentMethodRow,
  total: Money,
  fulfilment: Fulfilment,
): PaymentColumns {
  const { kind } = method;
  const paid = kind === 'wallet' ? total : 0;
  const summary = summarizePayment({
    status: 'new',
    paymentKind: kind,
    paymentState: 'pending',
    total,
    paid,
    held: 0,
    repaid: 0,
    chargedBack: 0,
    refunded: 0,
    writtenOff: 0,
  });
  return { ...summary, paymentKind: kind, paymentLabel: getPaymentLabel(method, fulfilment), paid };
}

/** Debits the wallet or inserts the card charge of a new order. Other methods run no query. */
export async function startPayment(
  tx: Tx,
  ctx: MemberContext,
  order: OrderRow,
  returnTo: ReturnTarget | undefined,
): Promise<void> {
  if (order.paymentKind === 'wallet') await payFromWallet(tx, ctx, order);
  if (order.paymentKind !== 'card') return;

  if (!isAwaitingCardPayment(order)) {
    throw new Refusal(
      'payment_unavailable',
      'There is nothing to pay by card. Choose another way to pay.',
      'paymentMethodId',
    );
  }
  if (!isWithinHoldLifetime(order.slotEndsAt, order.createdAt)) {
    throw new Refusal(
      'payment_unavailable',
      `Card is for orders due in the next ${MAX_CARD_LEAD_DAYS} days. Choose an earlier time or another way to pay.`,
      'paymentMethodId',
    );
  }
  const description = `${ctx.store.name} order #${order.number}`;
  await insertCharge(tx, ctx, { orderId: order.id, amount: order.maxTotal, description, returnTo });
}
