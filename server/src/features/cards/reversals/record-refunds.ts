import { and, eq } from 'drizzle-orm';
import type { Actor } from '../../../context';
import { one } from '../../../db/rows';
import {
  CARD_REFUND_STATUSES,
  type CardRefundRow,
  cardRefunds,
  type ChargeRow,
} from '../../../db/tables/cards';
import type { Tx } from '../../../db/transact';
import type { ExternalRefund, GatewayCharge } from '../../../payment-gateway';
import { listRefunds, matchRefunds } from '../charge-rows';
import { applyReversal } from './apply-reversal';

/** Brings the refunds of the locked `charge` up to `state`, and returns all of them. */
export async function recordRefunds(
  tx: Tx,
  actor: Actor,
  charge: ChargeRow,
  state: GatewayCharge,
): Promise<CardRefundRow[]> {
  const refunds: CardRefundRow[] = [];
  // Failures come first, so that an external refund settles the one that it replaced.
  for (const refund of await listRefunds(tx, charge)) {
    const status = getRefundStatus(refund, state);
    refunds.push({ ...refund, status });
    if (status === refund.status) continue;
    await tx
      .update(cardRefunds)
      .set({ status })
      .where(and(matchRefunds(charge), eq(cardRefunds.id, refund.id)));
    if (status === 'failed')
      await applyReversal(tx, actor, charge, { kind: 'refund_failed', amount: refund.amount });
  }

  for (const refund of state.payment?.externalRefunds ?? []) {
    const isRecorded = refunds.some(({ externalId }) => externalId === refund.refundId);
    if (!isRecorded) refunds.push(await insertExternalRefund(tx, actor, charge, refund));
  }
  return refunds;
}

function getRefundStatus(refund: CardRefundRow, state: GatewayCharge): CardRefundRow['status'] {
  if (state.status === 'cancelled') return 'failed';
  const { status } =
    state.refunds.find(({ refundId }) => refundId === refund.id) ??
    state.payment?.externalRefunds.find(({ refundId }) => refundId === refund.externalId) ??
    refund;
  const isForward = CARD_REFUND_STATUSES.indexOf(status) > CARD_REFUND_STATUSES.indexOf(refund.status);
  return isForward ? status : refund.status;
}

async function insertExternalRefund(
  tx: Tx,
  actor: Actor,
  charge: ChargeRow,
  { refundId: externalId, amount, status }: ExternalRefund,
): Promise<CardRefundRow> {
  if (status !== 'failed') await applyReversal(tx, actor, charge, { kind: 'refunded', amount });
  const { storeId, id: chargeId } = charge;
  const values = { storeId, chargeId, externalId, amount, status, requestedAt: actor.clock.now() };
  return one(await tx.insert(cardRefunds).values(values).returning());
}
