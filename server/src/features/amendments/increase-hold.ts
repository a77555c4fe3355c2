import { isHoldTooSmall } from '@grocer/core/amendments/amendment-rules';
import type { amendmentsApi } from '@grocer/core/amendments/api';
import type { Charge } from '@grocer/core/cards/charge';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { eq } from 'drizzle-orm';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext } from '../../context';
import { cardCharges } from '../../db/tables/cards';
import { transact } from '../../db/transact';
import { presentCharge } from '../cards/charge-rows';
import { createPaymentPage, insertCharge } from '../cards/create-charge';
import { findOwnCharge } from '../cards/get-charge';
import { priceAddition } from './price-addition';

const HOLD_INCREASES: RateLimit = { name: 'hold-increases', tries: 20, perMinutes: 15 };

/**
 * A hold cannot grow, so this creates a second charge for the whole order. The order keeps its current hold
 * until that charge is approved, and is unaffected if it never is.
 */
export async function increaseHold(
  ctx: MemberContext,
  { returnTo, ...addition }: Input<typeof amendmentsApi.increaseHold>,
): Promise<Charge> {
  await spendTry(ctx, HOLD_INCREASES, ctx.userId);
  const { chargeId } = await transact(ctx, async (tx) => {
    const { order, totals } = await priceAddition(tx, ctx, addition);
    if (order.customerId !== ctx.userId)
      throw new Refusal('forbidden', 'Only the customer can approve more on their card.');
    if (!isHoldTooSmall(order, totals.maxTotal))
      throw new Refusal('wrong_state', 'These items need no card approval.');

    const charge = await insertCharge(tx, ctx, {
      orderId: order.id,
      amount: totals.maxTotal,
      description: `${ctx.store.name} order #${order.number}, with extra items`,
      isIncrease: true,
      isCurrent: false,
      returnTo,
    });
    return { chargeId: charge.id };
  });
  const charge = await findOwnCharge(ctx, eq(cardCharges.id, chargeId));
  return presentCharge(await createPaymentPage(ctx, charge));
}
