import type { cardsApi } from '@grocer/core/cards/api';
import type { Charge } from '@grocer/core/cards/charge';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { and, eq } from 'drizzle-orm';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext } from '../../context';
import { cardCharges } from '../../db/tables/cards';
import { paymentMethods } from '../../db/tables/payment-methods';
import { transact, type Tx } from '../../db/transact';
import { presentCharge } from './charge-rows';
import { createPaymentPage, insertCharge } from './create-charge';
import { createCardUnavailableRefusal, isMethodAvailable } from './gateway-health';
import { findOwnCharge } from './get-charge';

const TOP_UP_RATE_LIMIT: RateLimit = { name: 'top-up', tries: 20, perMinutes: 15 };

export async function createTopUp(
  ctx: MemberContext,
  { amount, returnTo }: Input<typeof cardsApi.createTopUp>,
): Promise<Charge> {
  await spendTry(ctx, TOP_UP_RATE_LIMIT, ctx.userId);
  const { chargeId } = await transact(ctx, async (tx) => {
    await checkTopUpMethods(tx, ctx);
    const description = `${ctx.store.name} wallet top-up`;
    const charge = await insertCharge(tx, ctx, { amount, captureAmount: amount, description, returnTo });
    return { chargeId: charge.id };
  });
  const charge = await findOwnCharge(ctx, eq(cardCharges.id, chargeId));
  return presentCharge(await createPaymentPage(ctx, charge));
}

/** Share-locks the methods, so that the store cannot close before the charge commits. */
async function checkTopUpMethods(tx: Tx, ctx: MemberContext): Promise<void> {
  const enabledMethods = await tx
    .select()
    .from(paymentMethods)
    .where(and(eq(paymentMethods.storeId, ctx.store.id), paymentMethods.enabled))
    .for('share');
  if (!enabledMethods.some((method) => method.kind === 'wallet')) {
    throw new Refusal('payment_unavailable', "This shop isn't taking wallet payments right now.");
  }
  if (!enabledMethods.some((method) => method.kind === 'card' && isMethodAvailable(ctx, method))) {
    throw createCardUnavailableRefusal();
  }
}
