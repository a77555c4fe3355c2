import type { Allergen } from '../catalog/allergens';
import type { Order, OrderItem } from '../orders/order';
import type { OrderStatus } from '../orders/status';
import { isBillFinal } from '../payments/payment-state';
import { addQuantities, type Quantity } from '../quantity';
import type { WalkLine } from './walk';

/** The `reductionReason` of a declined substitute. */
export const DECLINED_REASON = 'Substitute declined';

type Goods = Pick<OrderItem, 'unit' | 'sellByWeight'>;
type ShortItem = Goods & Pick<OrderItem, 'qty' | 'suppliedQty'>;

/** Whether a shortage of the line's item may be filled with a substitute. */
export function canSubstitute({ order, item, substitute }: WalkLine): boolean {
  return item.allowSubstitute && substitute === undefined && !isBillFinal(order);
}

export function getMissingQty({ qty, suppliedQty }: ShortItem): Quantity {
  return addQuantities(qty, -suppliedQty);
}

/** Whether quantities of `a` and `b` can be compared. */
export function isSameMeasure(a: Goods, b: Goods): boolean {
  return a.sellByWeight === b.sellByWeight && (!a.sellByWeight || a.unit === b.unit);
}

/** Returns how much of `item` a substitute replaces. The price of that quantity caps the substitute's price. */
export function getReplacedQty(
  item: ShortItem,
  substitute: Goods & { qty: Quantity; replacesAll?: boolean | undefined },
): Quantity {
  const isOneForOne = isSameMeasure(item, substitute) && !substitute.replacesAll;
  return isOneForOne ? Math.min(substitute.qty, getMissingQty(item)) : getMissingQty(item);
}

export function getNewAllergens(replaced: readonly Allergen[], substitute: readonly Allergen[]): Allergen[] {
  return substitute.filter((allergen) => !replaced.includes(allergen));
}

export function describeNewAllergens(newAllergens: readonly Allergen[], replacedName: string): string {
  return `Contains ${newAllergens.join(', ')}, unlike ${replacedName}.`;
}

export function isDeclinable(status: OrderStatus): boolean {
  return status === 'preparing' || status === 'ready';
}

export function isDeclined(item: Pick<OrderItem, 'reductionReason'>): boolean {
  return item.reductionReason === DECLINED_REASON;
}

/** Returns the declined substitutes of an order that is still in the shop, which staff must take out of it. */
export function listItemsToUnpack({ status, items }: Pick<Order, 'status' | 'items'>): OrderItem[] {
  return isDeclinable(status) ? items.filter(isDeclined) : [];
}
