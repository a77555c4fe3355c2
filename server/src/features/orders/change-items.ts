import { scaleHalfUp } from '@grocer/core/decimal';
import type { Money } from '@grocer/core/money';
import { getSuppliedDemand } from '@grocer/core/orders/supply';
import {
  addQuantities,
  formatQuantity,
  type Quantity,
  refuseFraction,
  toThousandths,
} from '@grocer/core/quantity';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Actor } from '../../context';
import { found } from '../../db/rows';
import { type OrderItemRow, orderItems, type OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { listOrderItems } from '../billing/bill-lines';
import { settleBill } from '../billing/settle-bill';
import { type Movement, moveStock } from '../stock/move-stock';

interface Reduction {
  /** The quantity to subtract from `suppliedQty`, by item id. */
  quantities: ReadonlyMap<string, Quantity>;
  /** Shown beside each item, and on the credit note if the bill is final. */
  reason: string;
}

interface ReductionResult {
  /** The settled order, to be saved with `changeOrder`. */
  set: OrderRow;
  /** The removed goods by product id, for `moveOrderStock` if they go back on sale. */
  removedStock: Map<string, Quantity>;
}

export function getItemById(items: readonly OrderItemRow[], itemId: string): OrderItemRow {
  return found(
    items.filter(({ id }) => id === itemId),
    'item',
  );
}

export function isItemRow({ storeId, orderId, id }: OrderItemRow): SQL | undefined {
  return and(eq(orderItems.storeId, storeId), eq(orderItems.orderId, orderId), eq(orderItems.id, id));
}

/** Supplies less of some items of a locked order, and settles its bill. Does not move stock. */
export async function reduceItems(
  tx: Tx,
  actor: Actor,
  order: OrderRow,
  { quantities, reason }: Reduction,
): Promise<ReductionResult> {
  const items = await listOrderItems(tx, order);
  const removedItems: OrderItemRow[] = [];
  for (const [itemId, qty] of quantities) {
    const item = getItemById(items, itemId);
    refuseFraction(qty, item, 'qty');
    if (qty > item.suppliedQty) {
      const message = `This order has only ${formatQuantity(item.suppliedQty, item)} of ${item.name}.`;
      throw new Refusal('invalid_input', message, 'qty');
    }
    const suppliedQty = addQuantities(item.suppliedQty, -qty);
    await tx
      .update(orderItems)
      .set({ suppliedQty, maxAmount: getReducedMaxAmount(item, suppliedQty), reductionReason: reason })
      .where(isItemRow(item));
    removedItems.push({ ...item, suppliedQty: qty });
  }
  return { set: await settleBill(tx, actor, order, reason), removedStock: getSuppliedDemand(removedItems) };
}

/** A substitute's cap is the price of what it replaces, so the cap shrinks with its quantity. */
function getReducedMaxAmount(item: OrderItemRow, reducedQty: Quantity): Money {
  if (item.substituteForId === null) return item.maxAmount;
  return scaleHalfUp(item.maxAmount, toThousandths(reducedQty), toThousandths(item.suppliedQty));
}

/** Moves stock at the order's branch, on behalf of the order. Deltas of 0 are not recorded. */
export async function moveOrderStock(
  tx: Tx,
  { userId, clock }: Actor,
  { storeId, branchId, id: orderId }: OrderRow,
  movement: Pick<Movement, 'deltas' | 'reason' | 'note'>,
): Promise<void> {
  const deltas = new Map([...movement.deltas].filter(([, delta]) => delta !== 0));
  if (deltas.size === 0) return;
  await moveStock(tx, { ...movement, deltas, storeId, branchId, orderId, userId, at: clock.now() });
}
