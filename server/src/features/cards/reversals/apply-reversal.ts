import { type Money, moneyFormatter } from '@grocer/core/money';
import { isOpen } from '@grocer/core/orders/status';
import { LEDGER_EFFECTS } from '@grocer/core/payments/ledger';
import type { Actor } from '../../../context';
import { cardCharges, type ChargeRow } from '../../../db/tables/cards';
import type { OrderRow } from '../../../db/tables/orders';
import type { Tx } from '../../../db/transact';
import { recordEntry } from '../../billing/ledger';
import { recordRefund } from '../../billing/refunds';
import { lockOrderById } from '../../orders/find-order';
import { changeOrder } from '../../orders/record-change';
import { changeWalletBalance, lockWallet } from '../../wallet/change-balance';
import { lockCharge, matchCharge } from '../charge-rows';
import { alertOwners } from './alert-owners';

/** By ledger kind. Customers see these too. */
const NOTES = {
  refunded: 'Refunded to the card',
  refund_failed: 'A refund to the card failed',
  charged_back: "Taken back by the card's bank in a dispute",
  chargeback_reversed: "Returned by the card's bank after a dispute",
};

/** Money of a captured charge that moved at the gateway, and that this server did not ask to move. */
interface Reversal {
  kind: keyof typeof NOTES;
  amount: Money;
}

/** Records `reversal` on the charge's order, or in the wallet that it topped up. Both rows must already be locked. */
export async function applyReversal(
  tx: Tx,
  actor: Actor,
  charge: ChargeRow,
  reversal: Reversal,
): Promise<void> {
  // The rows are read again, because an earlier reversal in this transaction may have changed them.
  if (charge.orderId)
    await applyToOrder(tx, actor, await lockOrderById(tx, charge.storeId, charge.orderId), reversal);
  else await applyToWallet(tx, actor, await lockCharge(tx, charge), reversal);
}

async function applyToOrder(tx: Tx, actor: Actor, order: OrderRow, reversal: Reversal): Promise<void> {
  const note = NOTES[reversal.kind];
  let set = await recordEntry(tx, actor, order, reversal);
  // A refund first settles `toRepay`. Only the rest reduces the bill, if the order has one.
  const creditedAmount = set.due - order.due;
  const hasBill = isOpen(order.status) || order.receiptNumber !== null;
  if (creditedAmount > 0 && hasBill)
    set = await recordRefund(tx, actor, set, { amount: creditedAmount, reason: note });
  await changeOrder(tx, actor, order, { kind: 'payment', note, set });
}

/** A wallet never goes below 0, so the store covers the part of a top-up that is already spent. */
async function applyToWallet(
  tx: Tx,
  actor: Actor,
  charge: ChargeRow,
  { kind, amount }: Reversal,
): Promise<void> {
  const { storeId, userId, walletShortfall } = charge;
  const entry = { storeId, userId, note: NOTES[kind] };
  async function changeShortfall(delta: Money): Promise<void> {
    await changeWalletBalance(tx, actor, { ...entry, kind: 'shortfall', amount: delta });
    await tx
      .update(cardCharges)
      .set({ walletShortfall: walletShortfall + delta })
      .where(matchCharge(charge));
  }

  const isReturnedToStore = LEDGER_EFFECTS[kind].sign < 0;
  if (isReturnedToStore) {
    await changeWalletBalance(tx, actor, { ...entry, kind: 'reversal', amount });
    if (walletShortfall > 0) await changeShortfall(-Math.min(amount, walletShortfall));
    return;
  }

  const shortfall = amount - (await lockWallet(tx, charge));
  if (shortfall > 0) {
    await changeShortfall(shortfall);
    await alertOwners(tx, actor, charge, {
      subject: `A wallet was ${moneyFormatter(charge.currency, 'en')(shortfall)} short`,
      text: "A top-up went back to the customer's card, but their wallet no longer held all of it. The wallet is now empty, and your shop has covered the rest.",
    });
  }
  await changeWalletBalance(tx, actor, { ...entry, kind: 'reversal', amount: -amount });
}
