import { createHmac } from 'node:crypto';
import { PIN_LENGTH } from '@grocer/core/orders/handover';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext } from '../../context';

const PIN_ATTEMPTS: RateLimit = { name: 'delivery-pins', tries: 5, perMinutes: 60 };

/** Derived from the server's secret, so that no row, response or event of the order can leak it. */
export function getDeliveryPin(secret: string, orderId: string): string {
  const digest = createHmac('sha256', secret).update(`delivery-pin:${orderId}`).digest();
  return String(digest.readUInt32BE() % 10 ** PIN_LENGTH).padStart(PIN_LENGTH, '0');
}

/** Call it before the transaction, so that the rollback after a wrong PIN does not undo the count. */
export function countPinAttempt(ctx: MemberContext, orderId: string): Promise<void> {
  return spendTry(ctx, PIN_ATTEMPTS, `${ctx.userId}:${orderId}`);
}
