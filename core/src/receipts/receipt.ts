import { z } from 'zod';
import { billLine } from '../billing/bill-line';
import { id, instant } from '../fields';

export const RECEIPT_KINDS = ['receipt', 'credit_note'] as const;
export type ReceiptKind = (typeof RECEIPT_KINDS)[number];

/** A receipt or a credit note. Amounts are positive in both. */
export const receipt = z.object({
  id,
  orderId: id,
  kind: z.enum(RECEIPT_KINDS),
  /** Consecutive from 1, per store and kind. */
  number: z.int(),
  /** Why a credit note was issued. Empty on a receipt. */
  reason: z.string(),
  /** True for a credit note that cancels an unpaid amount, so that no money goes back. */
  isWriteOff: z.boolean(),
  sellerDetails: z.string(),
  lines: z.array(billLine),
  total: z.int(),
  /** The order's setting. It selects the layout only: the totals of `lines` always include tax. */
  pricesIncludeTax: z.boolean(),
  issuedAt: instant,
  /** `issuedAt` in the store's time zone. */
  issuedAtLabel: z.string(),
  orderNumber: z.int(),
  /** The `number` of the order's receipt, which a credit note refers to. */
  orderReceiptNumber: z.int(),
  customerName: z.string(),
  paymentLabel: z.string(),
});
export type Receipt = z.output<typeof receipt>;

export function formatReceiptNumber(kind: ReceiptKind, number: number): string {
  return `${kind === 'receipt' ? 'R' : 'C'}-${String(number).padStart(6, '0')}`;
}

/** Returns, for example, "Receipt R-000042". */
export function getReceiptTitle({ kind, number }: Receipt): string {
  return `${kind === 'receipt' ? 'Receipt' : 'Credit note'} ${formatReceiptNumber(kind, number)}`;
}
