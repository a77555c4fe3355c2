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
  sellerDetails: z.string(),
  lines: z.array(billLine),
  total: z.int(),
  issuedAt: instant,
});
export type Receipt = z.output<typeof receipt>;

const TITLE_PREFIXES: Record<ReceiptKind, string> = { receipt: 'Receipt R-', credit_note: 'Credit note C-' };

/** Returns, for example, "Receipt R-000042". */
export function getReceiptTitle({ kind, number }: Pick<Receipt, 'kind' | 'number'>): string {
  return TITLE_PREFIXES[kind] + String(number).padStart(6, '0');
}
