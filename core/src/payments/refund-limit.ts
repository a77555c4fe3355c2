import { z } from 'zod';
import { type Money, money } from '../money';
import type { Role } from '../team/roles';

export const refundLimit = z.object({
  /** The total of an order's refunds above which only an owner may refund. Null means no limit. */
  staffRefundLimit: money.nullable(),
});
export type RefundLimit = z.output<typeof refundLimit>;

/** Returns how much more `role` may refund or write off on `order`. All of `refunded` counts, whoever added to it. */
export function getRefundAllowance(
  role: Role,
  { staffRefundLimit }: RefundLimit,
  order: { refunded: Money },
): Money {
  if (role === 'owner' || staffRefundLimit === null) return Infinity;
  return Math.max(staffRefundLimit - order.refunded, 0);
}
