import { PAYMENT_TIMEOUT_MINUTES } from '@grocer/core/cards/charge';
import { after, MINUTE } from '@grocer/core/clock';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { deleteIdempotencyKey } from '../../db/idempotency';
import { one } from '../../db/rows';
import { cardCharges, type ChargeRow } from '../../db/tables/cards';
import type { Tx } from '../../db/transact';
import type { ChargeRequest } from '../../payment-gateway';
import { cancelUnpaidOrder } from './cancel-unpaid-order';
import { matchCharge } from './charge-rows';
import { createCardUnavailableRefusal, requireGateway, setGatewayFailing } from './gateway-health';
import { POLL_INTERVAL_MS } from './sync-schedule';

type NewCharge = Pick<
  typeof cardCharges.$inferInsert,
  'orderId' | 'amount' | 'captureAmount' | 'description' | 'returnTo'
>;

/** Inserts a pending charge for the caller. Call `createPaymentPage` after the transaction commits. */
export async function insertCharge(tx: Tx, ctx: MemberContext, charge: NewCharge): Promise<ChargeRow> {
  const now = ctx.clock.now();
  return one(
    await tx
      .insert(cardCharges)
      .values({
        ...charge,
        storeId: ctx.store.id,
        userId: ctx.userId,
        currency: ctx.store.currency,
        payBy: after(now, PAYMENT_TIMEOUT_MINUTES * MINUTE),
        nextSyncAt: after(now, POLL_INTERVAL_MS),
      })
      .returning(),
  );
}

/**
 * Creates the charge at the gateway, unless an earlier attempt did. If the gateway fails, the charge's order is
 * cancelled and the request is refused, so that the customer can choose another method.
 */
export async function createPaymentPage(ctx: MemberContext, charge: ChargeRow): Promise<ChargeRow> {
  if (charge.gatewayChargeId) return charge;
  if (charge.cancelRequested || charge.status === 'cancelled')
    return undoRequest(ctx, charge, createCardUnavailableRefusal());

  const page = await requireGateway(ctx)
    .createCharge(toChargeRequest(charge, ctx.settings.publicUrl))
    .catch(async (error: unknown) => {
      if (error instanceof Refusal) return undoRequest(ctx, charge, error);
      ctx.log.warn({ err: error, chargeId: charge.id }, 'PaymentGateway.createCharge failed');
      await setGatewayFailing(ctx, charge.storeId, true);
      return undoRequest(ctx, charge, createCardUnavailableRefusal());
    });
  return one(await ctx.db.update(cardCharges).set(page).where(matchCharge(charge)).returning());
}

async function undoRequest(ctx: MemberContext, charge: ChargeRow, refusal: Refusal): Promise<never> {
  await cancelUnpaidOrder(ctx, charge, "The card payment couldn't be started.");
  if (ctx.idempotent) await deleteIdempotencyKey(ctx.db, ctx.idempotent);
  throw refusal;
}

function toChargeRequest(charge: ChargeRow, publicUrl: string): ChargeRequest {
  const { storeId, id: chargeId, orderId, amount, currency, description, payBy } = charge;
  const path = `payments/${chargeId}`;
  const returnUrl = charge.returnTo === 'phone' ? `grocer://${path}` : `${publicUrl}/${path}`;
  return { storeId, chargeId, orderId, amount, currency, description, payBy, returnUrl };
}
