import { after, HOUR, MINUTE } from '@grocer/core/clock';
import type { CardRefundRow, ChargeRow } from '../../db/tables/cards';

export const POLL_INTERVAL_MS = MINUTE;
const PENDING_REFUND_POLL_INTERVAL_MS = HOUR;
const HOLD_EXPIRY_MARGIN_MS = 12 * HOUR;

/** Returns the time at which a hold is captured even if its order is still in the shop. */
export function getCaptureDeadline({ holdExpiresAt }: ChargeRow): Date | null {
  return holdExpiresAt && after(holdExpiresAt, -HOLD_EXPIRY_MARGIN_MS);
}

/** Notifications can be lost, so a charge is polled for as long as something is outstanding. */
export function getNextSyncTime(charge: ChargeRow, refunds: CardRefundRow[], now: Date): Date | null {
  const nextPoll = after(now, POLL_INTERVAL_MS);
  switch (charge.status) {
    case 'pending':
      return now < charge.payBy && charge.payBy < nextPoll ? charge.payBy : nextPoll;
    case 'held':
      return charge.cancelRequested || charge.captureAmount > 0 ? nextPoll : getCaptureDeadline(charge);
    case 'captured':
    case 'cancelled':
      if (refunds.some(({ status }) => status === 'requested')) return nextPoll;
      return refunds.some(({ status }) => status === 'pending')
        ? after(now, PENDING_REFUND_POLL_INTERVAL_MS)
        : null;
  }
}
