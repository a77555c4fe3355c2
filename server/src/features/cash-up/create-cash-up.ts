import type { CashUp, cashUpApi } from '@grocer/core/cash-up/api';
import type { Input } from '@grocer/core/endpoint';
import type { Money } from '@grocer/core/money';
import { Refusal } from '@grocer/core/refusal';
import { and, eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { cashCollections, type CashUpRow, cashUps, riderFloats } from '../../db/tables/cash';
import { transact, type Tx } from '../../db/transact';
import { closeShift } from '../runs/close-shift';
import { publishRunChange } from '../runs/publish-run-change';
import { matchCollections } from './collections';
import { findCashUp } from './list-cash-ups';
import { lockRiderCash } from './lock-rider-cash';

export function createCashUp(
  ctx: MemberContext,
  { riderId, expected, counted, note, shouldEndShift }: Input<typeof cashUpApi.create>,
): Promise<CashUp> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    const { riderName, float } = await lockRiderCash(tx, ctx, riderId);
    const cashUp = one(
      await tx
        .insert(cashUps)
        .values({
          storeId,
          riderId,
          float,
          collected: expected - float,
          counted,
          note,
          countedById: ctx.userId,
          countedAt: ctx.clock.now(),
        })
        .returning(),
    );
    // Deliveries do not take the rider's lock, so `expected` is compared with the rows that were updated.
    if ((await markCollectionsCounted(tx, cashUp)) !== cashUp.collected) {
      throw new Refusal('total_changed', `The cash expected from ${riderName} has changed. Check it again.`);
    }

    await tx
      .delete(riderFloats)
      .where(and(eq(riderFloats.storeId, storeId), eq(riderFloats.riderId, riderId)));
    if (shouldEndShift) await closeShift(tx, ctx, riderId);
    await publishRunChange(tx, { storeId, riderId });
    return findCashUp(tx, storeId, cashUp.id);
  });
}

/** Assigns the rider's uncounted collections to `cashUp`, and returns their sum. */
async function markCollectionsCounted(tx: Tx, { storeId, riderId, id }: CashUpRow): Promise<Money> {
  const rows = await tx
    .update(cashCollections)
    .set({ cashUpId: id })
    .where(matchCollections({ storeId, riderId, cashUpId: null }))
    .returning({ amount: cashCollections.amount });
  return sumBy(rows, ({ amount }) => amount);
}
