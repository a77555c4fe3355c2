import type { ChargeStatus } from '@grocer/core/cards/charge';
import { isEqual } from 'es-toolkit';
import type { Actor, Services } from '../../context';
import { cardCharges, type ChargeRow } from '../../db/tables/cards';
import { transact, type Tx } from '../../db/transact';
import { publish } from '../../live/publish';
import type { GatewayCharge } from '../../payment-gateway';
import { syncChargeQueue } from '../billing/queues';
import { lockOrderById } from '../orders/find-order';
import { changeWalletBalance } from '../wallet/change-balance';
import { lockCharge, matchCharge } from './charge-rows';
import { replaceHold } from './replace-hold';
import { recordDisputes } from './reversals/record-disputes';
import { recordRefunds } from './reversals/record-refunds';
import { getNextSyncTime } from './sync-schedule';
import { applyChargeStatus } from './update-card-order';

const NEXT_STATUSES: Record<ChargeStatus, ChargeStatus[]> = {
  pending: ['held', 'captured', 'cancelled'],
  held: ['captured', 'cancelled'],
  captured: [],
  cancelled: [],
};

/** A repeated or stale `state` changes nothing. `chargeBefore` must have been read before `state` was. */
export function recordGatewayState(
  services: Services,
  chargeBefore: ChargeRow,
  state: GatewayCharge,
): Promise<void> {
  const { storeId, id, orderId } = chargeBefore;
  const actor: Actor = { ...services, userId: null };
  return transact(services, async (tx) => {
    const order = orderId ? await lockOrderById(tx, storeId, orderId) : undefined;
    let charge = await lockCharge(tx, { storeId, id });

    if (NEXT_STATUSES[charge.status].includes(state.status)) {
      if (order && charge.isCurrent) await applyChargeStatus(tx, actor, order, { charge, state });
      else if (order && state.status === 'held') charge = await replaceHold(tx, actor, order, charge);
      else if (!order && state.status === 'captured') await creditTopUp(tx, actor, charge, state);
      const { status, holdExpiresAt, payment } = state;
      charge = { ...charge, status, holdExpiresAt, gatewayPaymentId: payment?.id ?? null };
      publish(tx, { storeId, userIds: [charge.userId] }, { type: 'changed', topic: 'charges' });
    }

    // The ledger has no money of a replaced charge, so there is nothing to reverse.
    const refunds = charge.isCurrent ? await recordRefunds(tx, actor, charge, state) : [];
    // A dispute can move in both directions. If a concurrent sync changed one, `state` may be the older of the two.
    if (!isEqual(charge.disputes, chargeBefore.disputes))
      await services.jobs.enqueue(tx, syncChargeQueue, { storeId, chargeId: id });
    else if (charge.isCurrent && state.payment)
      await recordDisputes(tx, actor, charge, state.payment.disputes);

    const { status, holdExpiresAt, gatewayPaymentId } = charge;
    const nextSyncAt = getNextSyncTime(charge, refunds, services.clock.now());
    await tx
      .update(cardCharges)
      .set({ status, holdExpiresAt, gatewayPaymentId, nextSyncAt })
      .where(matchCharge(charge));
  });
}

async function creditTopUp(
  tx: Tx,
  actor: Actor,
  { storeId, userId }: ChargeRow,
  { capturedAmount: amount }: GatewayCharge,
): Promise<void> {
  await changeWalletBalance(tx, actor, { storeId, userId, kind: 'topup', amount, note: 'By card' });
}
