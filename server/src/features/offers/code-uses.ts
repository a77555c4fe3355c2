import { and, eq, sql } from 'drizzle-orm';
import { found } from '../../db/rows';
import { discountCodes, discountCodeUses } from '../../db/tables/offers';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { checkUseLimits } from './check-code';
import { matchCode } from './save-code';

/** Records the order's use of a code. The row lock makes simultaneous checkouts check the limits one at a time. */
export async function redeemCode(tx: Tx, order: OrderRow, codeId: string): Promise<void> {
  const { storeId, id: orderId, customerId } = order;
  const lockedRows = await tx
    .select()
    .from(discountCodes)
    .where(matchCode(storeId, codeId))
    .for('no key update');
  await checkUseLimits(tx, found(lockedRows, 'code'), customerId);
  await tx.insert(discountCodeUses).values({ storeId, orderId, codeId, customerId });
  await changeUseCount(tx, { storeId, codeId }, 1);
}

/** Gives back the use of a code by an order that will not be fulfilled. */
export async function releaseCode(tx: Tx, order: OrderRow): Promise<void> {
  if (order.discountCode === null) return;
  const isOrderUse = and(eq(discountCodeUses.storeId, order.storeId), eq(discountCodeUses.orderId, order.id));
  const [use] = await tx.select().from(discountCodeUses).where(isOrderUse);
  if (!use) return;
  // The code is locked before its use, in the same order as when a code is deleted.
  await changeUseCount(tx, use, -1);
  await tx.delete(discountCodeUses).where(isOrderUse);
}

async function changeUseCount(
  tx: Tx,
  { storeId, codeId }: Record<'storeId' | 'codeId', string>,
  delta: number,
): Promise<void> {
  await tx
    .update(discountCodes)
    .set({ useCount: sql`${discountCodes.useCount} + ${delta}` })
    .where(matchCode(storeId, codeId));
}
