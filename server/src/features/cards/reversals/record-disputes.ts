import type { Dispute } from '@grocer/core/cards/dispute';
import { type Money, moneyFormatter } from '@grocer/core/money';
import type { Actor } from '../../../context';
import { cardCharges, type ChargeRow } from '../../../db/tables/cards';
import type { Tx } from '../../../db/transact';
import { matchCharge } from '../charge-rows';
import { alertOwners, type ChargeAlert } from './alert-owners';
import { applyReversal } from './apply-reversal';

/** Records how `disputes` differ from those of the locked `charge`, and tells the owners. */
export async function recordDisputes(
  tx: Tx,
  actor: Actor,
  charge: ChargeRow,
  disputes: Dispute[],
): Promise<void> {
  if (disputes.length === 0) return;
  for (const dispute of disputes) {
    const recorded = charge.disputes.find(({ id }) => id === dispute.id);
    const delta = dispute.chargedBack - (recorded?.chargedBack ?? 0);
    if (!recorded || delta !== 0)
      await alertOwners(tx, actor, charge, describeDispute(dispute, delta, charge.currency));
    if (delta > 0) await applyReversal(tx, actor, charge, { kind: 'charged_back', amount: delta });
    if (delta < 0) await applyReversal(tx, actor, charge, { kind: 'chargeback_reversed', amount: -delta });
  }
  await tx.update(cardCharges).set({ disputes }).where(matchCharge(charge));
}

/** `delta` is the change in `chargedBack`. */
function describeDispute({ amount }: Dispute, delta: Money, currency: string): ChargeAlert {
  const formatMoney = moneyFormatter(currency, 'en');
  if (delta < 0) {
    return {
      subject: `${formatMoney(-delta)} of a disputed card payment is back`,
      text: "The customer's bank has returned it to your Stripe balance.",
    };
  }
  const effect =
    delta > 0
      ? `has taken back ${formatMoney(delta)}`
      : 'is asking about this payment, and has taken nothing yet';
  return {
    subject: `A card payment of ${formatMoney(amount)} is disputed`,
    text: `The customer's bank ${effect}. Open Disputes in Stripe and answer before the deadline there, or you may lose the money for good.`,
  };
}
