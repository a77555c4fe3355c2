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
import type { Actor } from '../../context';
import { getItemById, listOrderItems, matchOrderItem } from '../../db/order-items';
import { type OrderItemRow, orderItems, type OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { settleBill } from '../billing/settle-bill';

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
      .where(matchOrderItem(item));
    removedItems.push({ ...item, suppliedQty: qty });
  }
  return { set: await settleBill(tx, actor, order, reason), removedStock: getSuppliedDemand(removedItems) };
}

/** A substitute's cap is the price of what it replaces, so the cap shrinks with its quantity. */
function getReducedMaxAmount(item: OrderItemRow, reducedQty: Quantity): Money {
  if (item.substituteForId === null) return item.maxAmount;
  return scaleHalfUp(item.maxAmount, toThousandths(reducedQty), toThousandths(item.suppliedQty));
}
