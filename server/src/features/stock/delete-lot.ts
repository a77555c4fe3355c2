import type { Input, Output } from '@grocer/core/endpoint';
import type { stockApi } from '@grocer/core/stock/api';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found } from '../../db/rows';
import { stockLots } from '../../db/tables/stock';

export async function deleteLot(
  { db, store }: MemberContext,
  { lotId }: Input<typeof stockApi.deleteLot>,
): Promise<Output<typeof stockApi.deleteLot>> {
  const deletedLots = await db
    .delete(stockLots)
    .where(and(eq(stockLots.storeId, store.id), eq(stockLots.id, lotId)))
    .returning();
  found(deletedLots, 'batch');
  return {};
}
