import type { cardsApi } from '@grocer/core/cards/api';
import type { Input, Output } from '@grocer/core/endpoint';
import { and, eq } from 'drizzle-orm';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext, Services } from '../../context';
import { cardCharges } from '../../db/tables/cards';
import { transact } from '../../db/transact';
import { type ChargeKey, syncChargeQueue } from '../billing/queues';
import { getCharge } from './get-charge';

const CONFIRM_RATE_LIMIT: RateLimit = { name: 'confirm-charge', tries: 30, perMinutes: 1 };

/** The entry point for gateway notifications. Duplicate, late and unknown ones are harmless. */
export function requestChargeSync({ db, jobs }: Services, chargeKey: ChargeKey): Promise<void> {
  return transact({ db }, (tx) => jobs.enqueue(tx, syncChargeQueue, chargeKey));
}

/** Does nothing for a payment that another system made, or whose capture is not recorded yet and so is still polled. */
export async function requestPaymentSync(
  services: Services,
  storeId: string,
  paymentId: string,
): Promise<void> {
  const [charge] = await services.db
    .select({ id: cardCharges.id })
    .from(cardCharges)
    .where(and(eq(cardCharges.storeId, storeId), eq(cardCharges.gatewayPaymentId, paymentId)));
  if (charge) await requestChargeSync(services, { storeId, chargeId: charge.id });
}

export async function confirmCharge(
  ctx: MemberContext,
  { chargeId }: Input<typeof cardsApi.confirmCharge>,
): Promise<Output<typeof cardsApi.confirmCharge>> {
  await spendTry(ctx, CONFIRM_RATE_LIMIT, ctx.userId);
  const charge = await getCharge(ctx, { chargeId });
  if (charge.status === 'pending') await requestChargeSync(ctx, { storeId: ctx.store.id, chargeId });
  return {};
}
