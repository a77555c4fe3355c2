import type { Money } from '../money';
import { isOpen, isPicked, type OrderStatus } from '../orders/status';

export const PAYMENT_KINDS = ['card', 'cod', 'wallet', 'custom'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const PAYMENT_STATES = ['pending', 'paid', 'cod_due', 'collected', 'refunded', 'failed'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

interface PayableOrder {
  status: OrderStatus;
  paymentKind: PaymentKind;
  /** The state before the change that is being summarized. */
  paymentState: PaymentState;
  total: Money;
  held: Money;
  paid: Money;
  repaid: Money;
  chargedBack: Money;
  refunded: Money;
  writtenOff: Money;
}

interface PaymentSummary {
  paymentState: PaymentState;
  due: Money;
  toRepay: Money;
}

/** Compares the bill, less its refunds, with the money that the store has received and kept. */
export function summarizePayment(order: PayableOrder): PaymentSummary {
  // A card hold covers the maximum total, and only the final total is captured.
  if (order.held > 0)
    return { paymentState: isFullyRefunded(order) ? 'refunded' : 'paid', due: 0, toRepay: 0 };

  const payable = isUnfulfilled(order) ? 0 : order.total - order.refunded;
  const balance = payable - (order.paid - order.repaid);
  return {
    paymentState: getPaymentState(order, balance > 0),
    due: Math.max(balance, 0),
    // A chargeback repays the customer, but never makes them owe: their bank decides that.
    toRepay: Math.max(-balance - order.chargedBack, 0),
  };
}

function getPaymentState(order: PayableOrder, hasAmountDue: boolean): PaymentState {
  if (order.writtenOff > 0 && order.paid === 0) return 'failed';
  if (isFullyRefunded(order)) return 'refunded';
  if (isUnfulfilled(order)) return ['paid', 'refunded'].includes(order.paymentState) ? 'refunded' : 'failed';

  const isDelivered = order.status === 'delivered';
  if (order.paymentKind === 'cod' && isDelivered) return 'collected';
  if (!hasAmountDue) return 'paid';
  switch (order.paymentKind) {
    case 'cod':
      return 'cod_due';
    case 'wallet':
      // The wallet is asked for the extra amount only when picking ends.
      if (!isPicked(order.status)) return 'paid';
      return isDelivered ? 'pending' : 'cod_due';
    case 'card':
      return order.paymentState === 'pending' ? 'pending' : 'failed';
    case 'custom':
      return 'pending';
  }
}

function isFullyRefunded({ refunded, total }: PayableOrder): boolean {
  return refunded > 0 && refunded === total;
}

function isUnfulfilled({ status }: PayableOrder): boolean {
  return !isOpen(status) && status !== 'delivered';
}

export function isAwaitingCardPayment(order: Pick<PayableOrder, 'paymentKind' | 'paymentState'>): boolean {
  return order.paymentKind === 'card' && order.paymentState === 'pending';
}

/**
 * A refund exceeds neither the rest of the bill nor the money that the store has kept, which includes a card hold.
 * A payment that was charged back cannot be refunded.
 */
export function getRefundableAmount(
  order: Pick<PayableOrder, 'total' | 'held' | 'paid' | 'repaid' | 'chargedBack' | 'refunded'>,
): Money {
  if (order.chargedBack > 0) return 0;
  return Math.max(Math.min(order.total - order.refunded, order.held + order.paid - order.repaid), 0);
}

/** Returns the sum of the refunds alone, because `refunded` includes `writtenOff`. */
export function getRefundTotal(order: Pick<PayableOrder, 'refunded' | 'writtenOff'>): Money {
  return order.refunded - order.writtenOff;
}

/** Returns 0 before delivery, when `due` can still change and the order can be cancelled instead. */
export function getWriteOffAmount(order: { status: OrderStatus; due: Money }): Money {
  return order.status === 'delivered' ? order.due : 0;
}

/** A bill is final once its receipt is issued or its card is captured. Later reductions are refunds. */
export function isBillFinal(
  order: Pick<PayableOrder, 'paymentKind' | 'paid'> & { receiptNumber: number | null },
): boolean {
  return order.receiptNumber !== null || (order.paymentKind === 'card' && order.paid > 0);
}
