import { and, eq } from 'drizzle-orm';
import type { Actor } from '../../context';
import { one } from '../../db/rows';
import { cardCharges, type ChargeRow } from '../../db/tables/cards';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { cancelCardCharge } from '../billing/card-payment';
import { recordEntry } from '../billing/ledger';
import { syncChargeQueue } from '../billing/queues';
import { changeOrder } from '../orders/record-change';
import { matchCharge } from './charge-rows';

/**
 * Makes an approved `increase` the locked order's current charge, and voids the previous one. If the order's
 * hold has meanwhile been captured, released or outgrown, voids `increase` instead. Returns its updated row.
 */
export async function replaceHold(
  tx: Tx,
  actor: Actor,
  order: OrderRow,
  increase: ChargeRow,
): Promise<ChargeRow> {
  const { storeId, id: chargeId, amount } = increase;
  if (order.held === 0 || order.held >= amount) {
    await actor.jobs.enqueue(tx, syncChargeQueue, { storeId, chargeId });
    return updateCharge(tx, increase, { cancelRequested: true });
  }

  const released = await cancelCardCharge(tx, actor, order);
  const set = await recordEntry(tx, actor, released, { kind: 'held', amount });
  await changeOrder(tx, actor, order, { kind: 'payment', note: 'Card approved for extra items', set });
  await tx
    .update(cardCharges)
    .set({ isCurrent: false })
    .where(and(eq(cardCharges.storeId, storeId), eq(cardCharges.orderId, order.id), cardCharges.isCurrent));
  return updateCharge(tx, increase, { isCurrent: true });
}

async function updateCharge(tx: Tx, charge: ChargeRow, set: Partial<ChargeRow>): Promise<ChargeRow> {
  return one(await tx.update(cardCharges).set(set).where(matchCharge(charge)).returning());
}
