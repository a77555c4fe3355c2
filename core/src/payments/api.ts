import { z } from 'zod';
import { billLine } from '../billing/bill-line';
import { endpoint, nothing } from '../endpoint';
import { id, instant, requiredText, text } from '../fields';
import { positiveMoney } from '../money';
import { order } from '../orders/order';
import { pageOf } from '../page';
import { positiveQuantity } from '../quantity';
import { MEMBERS, OWNERS, STAFF } from '../team/roles';
import { LEDGER_KINDS } from './ledger';
import { PAYMENT_KINDS } from './payment-state';
import { refundLimit } from './refund-limit';

const MAX_REFUND_LINES = 1000;

const paymentMethod = z.object({
  id,
  kind: z.enum(PAYMENT_KINDS),
  label: z.string(),
  instructions: z.string(),
  enabled: z.boolean(),
  /** False for the card method while the gateway is failing or is not configured. */
  available: z.boolean(),
});
export type PaymentMethod = z.output<typeof paymentMethod>;

const methodFields = z.object({
  label: requiredText(60, 'Give the method a name.'),
  instructions: text(1000).optional(),
  enabled: z.boolean().optional(),
});

const ledgerEntry = z.object({
  id,
  kind: z.enum(LEDGER_KINDS),
  amount: z.int(),
  paymentKind: z.enum(PAYMENT_KINDS),
  paymentLabel: z.string(),
  at: instant,
});
export type LedgerEntry = z.output<typeof ledgerEntry>;

const manualEntry = z.object({
  amount: positiveMoney,
  /** Whether it was cash at the counter of the order's branch. Defaults to true only for a cash order. */
  isCash: z.boolean().optional(),
});

const creditNoteReason = requiredText(300, 'Give a reason.');

export const paymentsApi = {
  listMethods: endpoint({
    summary: 'List payment methods. Only staff see those that are switched off',
    method: 'GET',
    path: '/stores/:storeId/payment-methods',
    access: MEMBERS,
    input: nothing,
    output: pageOf(paymentMethod),
  }),
  createMethod: endpoint({
    summary: 'Add a custom payment method, which staff mark as paid',
    method: 'POST',
    path: '/stores/:storeId/payment-methods',
    access: OWNERS,
    idempotent: true,
    input: methodFields,
    output: paymentMethod,
  }),
  updateMethod: endpoint({
    summary: 'Change a payment method, or switch it on or off',
    method: 'PATCH',
    path: '/stores/:storeId/payment-methods/:methodId',
    access: OWNERS,
    input: methodFields.partial(),
    output: paymentMethod,
  }),
  deleteMethod: endpoint({
    summary: 'Delete a custom payment method. Orders that used it keep its name',
    method: 'DELETE',
    path: '/stores/:storeId/payment-methods/:methodId',
    access: OWNERS,
    input: nothing,
    output: nothing,
  }),
  listLedger: endpoint({
    summary: "List the movements of an order's money, oldest first",
    method: 'GET',
    path: '/stores/:storeId/orders/:orderId/ledger',
    access: MEMBERS,
    input: nothing,
    output: pageOf(ledgerEntry),
  }),
  recordPayment: endpoint({
    summary: 'Record money that the store received directly, up to the amount due',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/payments',
    access: STAFF,
    idempotent: true,
    input: manualEntry,
    output: order,
  }),
  recordRepayment: endpoint({
    summary: 'Record money that the store paid back directly, up to the amount to repay',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/repayments',
    access: STAFF,
    idempotent: true,
    input: manualEntry,
    output: order,
  }),
  writeOff: endpoint({
    summary:
      'Write off all that is still due on a delivered order. It issues a credit note and moves no money',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/write-offs',
    access: STAFF,
    idempotent: true,
    input: z.object({ reason: creditNoteReason }),
    output: order,
  }),
  listRefundableLines: endpoint({
    summary: 'List what remains to be refunded of each line and of the delivery fee',
    method: 'GET',
    path: '/stores/:storeId/orders/:orderId/refundable-lines',
    access: STAFF,
    input: nothing,
    output: pageOf(billLine),
  }),
  getRefundLimit: endpoint({
    summary: 'Get the most that staff may refund on one order',
    method: 'GET',
    path: '/stores/:storeId/refund-limit',
    access: STAFF,
    input: nothing,
    output: refundLimit,
  }),
  setRefundLimit: endpoint({
    summary: 'Set or remove the most that staff may refund on one order',
    method: 'PUT',
    path: '/stores/:storeId/refund-limit',
    access: OWNERS,
    input: refundLimit,
    output: refundLimit,
  }),
  refund: endpoint({
    summary:
      'Refund either an amount or some lines, restocking nothing. An open order gets the credit note when it closes',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/refunds',
    access: STAFF,
    idempotent: true,
    input: z
      .object({
        amount: positiveMoney.optional(),
        /** A null `itemId` selects the delivery fee, whose `qty` is 1. */
        lines: z
          .array(z.object({ itemId: id.nullable(), qty: positiveQuantity }))
          .min(1, 'Choose what to refund.')
          .max(MAX_REFUND_LINES)
          .refine(
            (lines) => new Set(lines.map((line) => line.itemId)).size === lines.length,
            'List each item only once.',
          )
          .optional(),
        reason: creditNoteReason,
        /** Also records the refund as repaid from the counter. Not for a card or wallet order. */
        isRepaidInCash: z.boolean().optional(),
      })
      .refine(({ amount, lines }) => (amount === undefined) !== (lines === undefined), {
        error: 'Enter either an amount or the items to refund.',
        path: ['amount'],
      }),
    output: order,
  }),
};
