import type { ChargeStatus } from '@grocer/core/cards/charge';
import { and, eq } from 'drizzle-orm';
import type { Actor, Services } from '../../context';
import {
  CARD_REFUND_STATUSES,
  cardCharges,
  type CardRefundRow,
  cardRefunds,
  type ChargeRow,
} from '../../db/tables/cards';
import { transact, type Tx } from '../../db/transact';
import { publish } from '../../live/publish';
import type { GatewayCharge } from '../../payment-gateway';
import { lockOrderById } from '../orders/find-order';
import { changeWalletBalance } from '../wallet/change-balance';
import { listRefunds, lockCharge, matchCharge, matchRefunds } from './charge-rows';
import { replaceHold } from './replace-hold';
import { getNextSyncTime } from './sync-schedule';
import { applyChargeStatus, applyRefundFailure } from './update-card-order';

const NEXT_STATUSES: Record<ChargeStatus, ChargeStatus[]> = {
  pending: ['held', 'captured', 'cancelled'],
  held: ['captured', 'cancelled'],
  captured: [],
  cancelled: [],
};

/** Applies only forward transitions, so a repeated or stale `state` changes nothing. */
export function recordGatewayState(
  services: Services,
  { storeId, id, orderId }: ChargeRow,
  state: GatewayCharge,
): Promise<void> {
  const actor: Actor = { ...services, userId: null };
  return transact(services, async (tx) => {
    let order = orderId ? await lockOrderById(tx, storeId, orderId) : undefined;
    let charge = await lockCharge(tx, { storeId, id });

    if (NEXT_STATUSES[charge.status].includes(state.status)) {
      if (order && charge.isCurrent) order = await applyChargeStatus(tx, actor, order, { charge, state });
      else if (order && state.status === 'held') charge = await replaceHold(tx, actor, order, charge);
      else if (!order && state.status === 'captured') await creditTopUp(tx, actor, charge, state);
      charge = { ...charge, status: state.status, holdExpiresAt: state.holdExpiresAt };
      publish(tx, { storeId, userIds: [charge.userId] }, { type: 'changed', topic: 'charges' });
    }

    const refunds: CardRefundRow[] = [];
    for (const refund of await listRefunds(tx, charge)) {
      const status = getRefundStatus(refund, state);
      refunds.push({ ...refund, status });
      if (status === refund.status) continue;
      await tx
        .update(cardRefunds)
        .set({ status })
        .where(and(matchRefunds(charge), eq(cardRefunds.id, refund.id)));
      if (order && status === 'failed') order = await applyRefundFailure(tx, actor, order, refund.amount);
    }

    const { status, holdExpiresAt } = charge;
    const nextSyncAt = getNextSyncTime(charge, refunds, services.clock.now());
    await tx.update(cardCharges).set({ status, holdExpiresAt, nextSyncAt }).where(matchCharge(charge));
  });
}

function getRefundStatus(refund: CardRefundRow, state: GatewayCharge): CardRefundRow['status'] {
  if (state.status === 'cancelled') return 'failed';
  const reported = state.refunds.find(({ refundId }) => refundId === refund.id)?.status ?? refund.status;
  const isForward = CARD_REFUND_STATUSES.indexOf(reported) > CARD_REFUND_STATUSES.indexOf(refund.status);
  return isForward ? reported : refund.status;
}

async function creditTopUp(
  tx: Tx,
  actor: Actor,
  { storeId, userId }: ChargeRow,
  { capturedAmount: amount }: GatewayCharge,
): Promise<void> {
  await changeWalletBalance(tx, actor, { storeId, userId, kind: 'topup', amount, note: 'By card' });
}
