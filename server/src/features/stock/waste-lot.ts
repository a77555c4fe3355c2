import type { Input } from '@grocer/core/endpoint';
import type { stockApi, StockChange } from '@grocer/core/stock/api';
import { and, eq, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { MemberContext } from '../../context';
import { found, one } from '../../db/rows';
import { stockLots } from '../../db/tables/stock';
import { transact } from '../../db/transact';
import { settleLots } from './lots';
import { getMovementSource, recordMovement } from './record-movement';
import { resolveStockLines } from './stock-lines';

/** `qty` may exceed the lot's remainder, which is only an estimate. */
export function wasteLot(
  ctx: MemberContext,
  { lotId, qty }: Input<typeof stockApi.wasteLot>,
): Promise<StockChange> {
  const isThisLot = and(eq(stockLots.storeId, ctx.store.id), eq(stockLots.id, lotId));

  return transact(ctx, async (tx) => {
    const { branchId, productId, useBy } = found(await tx.select().from(stockLots).where(isThisLot), 'batch');
    const note = `Use by ${DateTime.fromISO(useBy, { locale: 'en' }).toFormat('d MMM yyyy')}`;
    const source = await getMovementSource(tx, ctx, { branchId, note });
    await resolveStockLines(tx, source.storeId, [{ productId, qty }], () => 'qty');

    // Settling deletes a lot that another request has just emptied, so that it is not wasted twice.
    await settleLots(tx, source, [productId]);
    const reducedLots = await tx
      .update(stockLots)
      .set({ qty: sql`greatest(0, ${stockLots.qty} - ${qty})` })
      .where(isThisLot)
      .returning();
    found(reducedLots, 'batch');
    return one(
      await recordMovement(tx, { ...source, deltas: new Map([[productId, -qty]]), reason: 'waste' }),
    );
  });
}
