import { after } from '@grocer/core/clock';
import { lte, sql } from 'drizzle-orm';
import type { Actor, Services } from '../../context';
import { cardCharges, type ChargeRow } from '../../db/tables/cards';
import { transact } from '../../db/transact';
import { captureCardHold } from '../billing/card-payment';
import { lockOrderById } from '../orders/find-order';
import { changeOrder } from '../orders/record-change';
import { cancelUnpaidOrder, PAYMENT_TIMEOUT_REASON } from './cancel-unpaid-order';
import { syncCharge } from './sync-charge';
import { getCaptureDeadline, POLL_INTERVAL_MS } from './sync-schedule';

const BATCH_SIZE = 5;

/** Polls the gateway for each charge whose `nextSyncAt` has passed, then enforces that charge's deadlines. */
export async function sweepCharges(services: Services): Promise<void> {
  const now = services.clock.now();
  let batch: ChargeRow[];
  do {
    batch = await claimDueCharges(services, now);
    await Promise.all(batch.map((charge) => processDueCharge(services, charge, now)));
  } while (batch.length === BATCH_SIZE);
}

/** Postponing `nextSyncAt` keeps other servers off these charges, and schedules a retry if this one crashes. */
function claimDueCharges({ db, clock }: Services, dueAt: Date): Promise<ChargeRow[]> {
  const dueCharges = db
    .select({ storeId: cardCharges.storeId, id: cardCharges.id })
    .from(cardCharges)
    .where(lte(cardCharges.nextSyncAt, dueAt))
    .orderBy(cardCharges.nextSyncAt)
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  return db
    .update(cardCharges)
    .set({ nextSyncAt: after(clock.now(), POLL_INTERVAL_MS) })
    .where(sql`(${cardCharges.storeId}, ${cardCharges.id}) in ${dueCharges}`)
    .returning();
}

async function processDueCharge(services: Services, charge: ChargeRow, now: Date): Promise<void> {
  const { storeId, id: chargeId } = charge;
  // The deadlines apply even while the gateway is unreachable. A payment found later is voided.
  await syncCharge(services, { storeId, chargeId }).catch((error: unknown) =>
    services.log.warn({ err: error, chargeId }, 'syncCharge failed, and will be retried'),
  );

  if (charge.status === 'pending' && now >= charge.payBy) {
    await cancelUnpaidOrder(services, charge, PAYMENT_TIMEOUT_REASON);
  }
  const captureDeadline = getCaptureDeadline(charge);
  if (charge.isCurrent && captureDeadline && now >= captureDeadline)
    await captureExpiringHold({ ...services, userId: null }, charge);
}

async function captureExpiringHold(actor: Actor, { storeId, orderId }: ChargeRow): Promise<void> {
  if (!orderId) return;
  await transact(actor, async (tx) => {
    const order = await lockOrderById(tx, storeId, orderId);
    if (order.held === 0) return;
    const set = await captureCardHold(tx, actor, order);
    await changeOrder(tx, actor, order, {
      kind: 'payment',
      note: 'Card charged before its hold ran out',
      set,
    });
  });
}
