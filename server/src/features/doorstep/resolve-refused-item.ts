import type { doorstepApi } from '@grocer/core/doorstep/api';
import type { Input } from '@grocer/core/endpoint';
import { formatItem } from '@grocer/core/picking/item-changes';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, isNull } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { getItemById, listOrderItems } from '../../db/order-items';
import { found } from '../../db/rows';
import { refusedItems } from '../../db/tables/doorstep';
import { transact } from '../../db/transact';
import { lockOrder } from '../orders/find-order';
import { changeOrder } from '../orders/record-change';
import { returnGoods } from './return-goods';

export function resolveRefusedItem(
  ctx: MemberContext,
  { refusedItemId, outcome }: Input<typeof doorstepApi.resolveRefusedItem>,
): Promise<Record<string, never>> {
  const isRequestedRow = and(eq(refusedItems.storeId, ctx.store.id), eq(refusedItems.id, refusedItemId));
  return transact(ctx, async (tx) => {
    const { orderId, itemId, qty, reason } = found(
      await tx.select().from(refusedItems).where(isRequestedRow),
      'item',
    );
    const order = await lockOrder(tx, ctx, orderId);
    const { rowCount } = await tx
      .update(refusedItems)
      .set({ outcome })
      .where(and(isRequestedRow, isNull(refusedItems.outcome)));
    if (rowCount === 0) throw new Refusal('wrong_state', 'This item has already been dealt with.');

    const item = getItemById(await listOrderItems(tx, order), itemId);
    await returnGoods(tx, ctx, order, { lines: [{ ...item, qty, outcome }], note: `Refused: ${reason}` });
    await changeOrder(tx, ctx, order, {
      kind: 'doorstep',
      note: `${formatItem(qty, item)} ${outcome}`,
      set: {},
    });
    return {};
  });
}
