import type { Money } from '@grocer/core/money';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../../context';
import { one } from '../../db/rows';
import { cardCharges, cardRefunds, type ChargeRow } from '../../db/tables/cards';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { recordEntry } from './ledger';
import { type ChargeKey, syncChargeQueue } from './queues';

// The ledger records each operation when it is requested. If the gateway refuses it, `cards` adds a reversal.

/** Captures the order's total less its refunds, and releases the rest of the hold. Does nothing without a hold. */
export async function captureCardHold(tx: Tx, actor: Actor, order: OrderRow): Promise<OrderRow> {
  if (order.held === 0) return order;
  const amount = order.total - order.refunded;
  if (amount === 0) return cancelCardCharge(tx, actor, order);

  await requestChargeOutcome(tx, actor, order, { captureAmount: amount });
  const released = await recordEntry(tx, actor, order, { kind: 'released', amount: order.held });
  return recordEntry(tx, actor, released, { kind: 'captured', amount });
}

/** Closes the payment page of an uncaptured charge, or voids its hold. */
export async function cancelCardCharge(tx: Tx, actor: Actor, order: OrderRow): Promise<OrderRow> {
  await requestChargeOutcome(tx, actor, order, { cancelRequested: true });
  return recordEntry(tx, actor, order, { kind: 'released', amount: order.held });
}

export async function refundToCard(tx: Tx, actor: Actor, order: OrderRow, amount: Money): Promise<OrderRow> {
  if (amount === 0) return order;
  const chargeKey = await requestChargeOutcome(tx, actor, order, {});
  await tx.insert(cardRefunds).values({ ...chargeKey, amount, requestedAt: actor.clock.now() });
  return recordEntry(tx, actor, order, { kind: 'refunded', amount });
}

/** Stores `outcome` on the order's charge, and enqueues the job that applies it at the gateway. */
async function requestChargeOutcome(
  tx: Tx,
  { jobs, clock }: Actor,
  { storeId, id: orderId }: OrderRow,
  outcome: Partial<Pick<ChargeRow, 'captureAmount' | 'cancelRequested'>>,
): Promise<ChargeKey> {
  const chargeKey = one(
    await tx
      .update(cardCharges)
      .set({ ...outcome, nextSyncAt: clock.now() })
      .where(and(eq(cardCharges.storeId, storeId), eq(cardCharges.orderId, orderId), cardCharges.isCurrent))
      .returning({ storeId: cardCharges.storeId, chargeId: cardCharges.id }),
  );
  await jobs.enqueue(tx, syncChargeQueue, chargeKey);
  return chargeKey;
}
