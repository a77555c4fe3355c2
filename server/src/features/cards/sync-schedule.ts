import { REFUND_FAILURE_WINDOW_DAYS } from '@grocer/core/cards/charge';
import { after, DAY, HOUR, MINUTE } from '@grocer/core/clock';
import type { CardRefundRow, ChargeRow } from '../../db/tables/cards';

export const POLL_INTERVAL_MS = MINUTE;
const PENDING_REFUND_POLL_INTERVAL_MS = HOUR;
const SUCCEEDED_REFUND_POLL_INTERVAL_MS = DAY;
const REFUND_FAILURE_WINDOW_MS = REFUND_FAILURE_WINDOW_DAYS * DAY;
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
      return getNextRefundPoll(refunds, now);
  }
}

function getNextRefundPoll(refunds: CardRefundRow[], now: Date): Date | null {
  if (refunds.some(({ status }) => status === 'requested')) return after(now, POLL_INTERVAL_MS);
  if (refunds.some(({ status }) => status === 'pending')) return after(now, PENDING_REFUND_POLL_INTERVAL_MS);
  const canStillFail = refunds.some(
    ({ status, requestedAt }) => status === 'succeeded' && now < after(requestedAt, REFUND_FAILURE_WINDOW_MS),
  );
  return canStillFail ? after(now, SUCCEEDED_REFUND_POLL_INTERVAL_MS) : null;
}
