import type { cardsApi } from '@grocer/core/cards/api';
import type { Input, Output } from '@grocer/core/endpoint';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext, Services } from '../../context';
import { transact } from '../../db/transact';
import { type ChargeKey, syncChargeQueue } from '../billing/queues';
import { getCharge } from './get-charge';

const CONFIRM_RATE_LIMIT: RateLimit = { name: 'confirm-charge', tries: 30, perMinutes: 1 };

/** The entry point for gateway notifications. Duplicate, late and unknown ones are harmless. */
export function requestChargeSync({ db, jobs }: Services, chargeKey: ChargeKey): Promise<void> {
  return transact({ db }, (tx) => jobs.enqueue(tx, syncChargeQueue, chargeKey));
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
