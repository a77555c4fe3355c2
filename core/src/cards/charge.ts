import { z } from 'zod';
import { after, DAY } from '../clock';
import { id, instant } from '../fields';

export const PAYMENT_TIMEOUT_MINUTES = 15;

/** A hold expires after 7 days. The remaining day allows for a late delivery. */
export const MAX_CARD_LEAD_DAYS = 6;

/** How long after it was made a refund can still fail. */
export const REFUND_FAILURE_WINDOW_DAYS = 30;

export const CHARGE_IN_PROGRESS_MESSAGE = `A card payment or refund is still going through. A refund can take up to ${REFUND_FAILURE_WINDOW_DAYS} days to be final. Try again once it has finished.`;

export const CARD_UNAVAILABLE_MESSAGE = "Card payments aren't working right now.";

export const CHARGE_STATUSES = ['pending', 'held', 'captured', 'cancelled'] as const;
export type ChargeStatus = (typeof CHARGE_STATUSES)[number];

/** The app that the gateway's payment page redirects back to. */
export const RETURN_TARGETS = ['web', 'phone'] as const;
export type ReturnTarget = (typeof RETURN_TARGETS)[number];

export const charge = z.object({
  id,
  /** Null for a wallet top-up. */
  orderId: id.nullable(),
  /** Whether it replaces the order's hold with a larger one, so that items can be added. */
  isIncrease: z.boolean(),
  status: z.enum(CHARGE_STATUSES),
  amount: z.int(),
  /** The gateway's payment page. Null unless `status` is `pending`. */
  paymentUrl: z.string().nullable(),
  payBy: instant,
});
export type Charge = z.output<typeof charge>;

export function isWithinHoldLifetime(slotEndsAt: Date, now: Date): boolean {
  return slotEndsAt <= after(now, MAX_CARD_LEAD_DAYS * DAY);
}
