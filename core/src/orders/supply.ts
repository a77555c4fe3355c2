import type { Quantity } from '../quantity';
import { type DemandLine, stockDemand } from '../stock/demand';
import type { OrderItem } from './order';

type SubstitutableItem = Pick<OrderItem, 'id' | 'substituteForId'>;

/** Returns the items that the customer chose, without the substitutes added by picking. */
export function getOrderedItems<Item extends SubstitutableItem>(items: readonly Item[]): Item[] {
  return items.filter((item) => item.substituteForId === null);
}

/** An item has at most one substitute. A declined one remains, with a `suppliedQty` of 0. */
export function findSubstitute<Item extends SubstitutableItem>(
  items: readonly Item[],
  itemId: string,
): Item | undefined {
  return items.find((item) => item.substituteForId === itemId);
}

/** Returns, by product id, the stock that `items` hold: what was picked and what is still to pick. */
export function getSuppliedDemand(
  items: readonly (Omit<DemandLine, 'qty'> & { suppliedQty: Quantity })[],
): Map<string, Quantity> {
  const suppliedItems = items.filter((item) => item.suppliedQty > 0);
  return stockDemand(suppliedItems.map((item) => ({ ...item, qty: item.suppliedQty })));
}
