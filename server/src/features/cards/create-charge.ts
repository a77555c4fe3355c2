import { PAYMENT_TIMEOUT_MINUTES } from '@grocer/core/cards/charge';
import { after, MINUTE } from '@grocer/core/clock';
import { Refusal } from '@grocer/core/refusal';
import { and, isNotNull, not, or } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { deleteIdempotencyKey } from '../../db/idempotency';
import { one } from '../../db/rows';
import { cardCharges, type ChargeRow, type GatewayAccountRow } from '../../db/tables/cards';
import { transact, type Tx } from '../../db/transact';
import type { ChargeRequest } from '../../payment-gateway';
import { cancelLockedOrder } from '../orders/cancel-order';
import { lockOrderById } from '../orders/find-order';
import { findConnectedAccount, getAccount } from './accounts/account-rows';
import { requireApiKey } from './accounts/credentials';
import { lockCharge, matchCharge } from './charge-rows';
import { createCardUnavailableRefusal, requireGateway, setGatewayFailing } from './gateway-health';
import { getReturnUrl } from './return-url';
import { POLL_INTERVAL_MS } from './sync-schedule';

const START_FAILURE_REASON = "The card payment couldn't be started.";

type NewCharge = Pick<
  typeof cardCharges.$inferInsert,
  'orderId' | 'amount' | 'captureAmount' | 'description' | 'returnTo' | 'isIncrease' | 'isCurrent'
>;

/** Inserts a pending charge for the caller. Call `createPaymentPage` after the transaction commits. */
export async function insertCharge(tx: Tx, ctx: MemberContext, charge: NewCharge): Promise<ChargeRow> {
  const account = await findConnectedAccount(tx, ctx.store.id);
  if (!account) throw createCardUnavailableRefusal();

  const now = ctx.clock.now();
  return one(
    await tx
      .insert(cardCharges)
      .values({
        ...charge,
        storeId: ctx.store.id,
        userId: ctx.userId,
        accountId: account.id,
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
  if (isCancelled(charge)) throw createCardUnavailableRefusal();

  const account = await getAccount(ctx.db, { storeId: charge.storeId, id: charge.accountId });
  let page: Pick<ChargeRow, 'gatewayChargeId' | 'paymentUrl'>;
  try {
    page = await requireGateway(ctx).createCharge(toChargeRequest(ctx, charge, account));
  } catch (error) {
    if (error instanceof Refusal) return undoRequest(ctx, charge, error);
    ctx.log.warn({ err: error, chargeId: charge.id }, 'PaymentGateway.createCharge failed');
    await setGatewayFailing(ctx, charge.storeId, true);
    return undoRequest(ctx, charge, createCardUnavailableRefusal());
  }

  // The update matches no row if a concurrent duplicate of this request failed, and undid it.
  const [updatedCharge] = await ctx.db
    .update(cardCharges)
    .set(page)
    .where(
      and(matchCharge(charge), or(isNotNull(cardCharges.gatewayChargeId), not(cardCharges.cancelRequested))),
    )
    .returning();
  if (!updatedCharge) throw createCardUnavailableRefusal();
  return updatedCharge;
}

/**
 * Cancels the charge, and its order unless that has another charge. Then frees the idempotency key and throws `refusal`.
 * If a concurrent duplicate of the request has created the payment page, it returns the charge instead.
 */
async function undoRequest(
  ctx: MemberContext,
  { storeId, id, orderId }: ChargeRow,
  refusal: Refusal,
): Promise<ChargeRow> {
  const currentCharge = await transact({ db: ctx.db }, async (tx) => {
    const order = orderId ? await lockOrderById(tx, storeId, orderId) : undefined;
    const charge = await lockCharge(tx, { storeId, id });
    if (charge.gatewayChargeId || isCancelled(charge)) return charge;

    if (order && charge.isCurrent)
      await cancelLockedOrder(tx, { ...ctx, userId: null }, order, START_FAILURE_REASON);
    else await tx.update(cardCharges).set({ cancelRequested: true }).where(matchCharge(charge));
    if (ctx.idempotent) await deleteIdempotencyKey(tx, ctx.idempotent);
    return charge;
  });
  if (!currentCharge.gatewayChargeId) throw refusal;
  return currentCharge;
}

function isCancelled({ cancelRequested, status }: ChargeRow): boolean {
  return cancelRequested || status === 'cancelled';
}

function toChargeRequest(ctx: MemberContext, charge: ChargeRow, account: GatewayAccountRow): ChargeRequest {
  const { storeId, id: chargeId, orderId, amount, currency, description, payBy, returnTo } = charge;
  const apiKey = requireApiKey(ctx, account);
  const returnUrl = getReturnUrl(ctx.settings.publicUrl, charge);
  return { apiKey, storeId, chargeId, orderId, amount, currency, description, payBy, returnUrl, returnTo };
}
