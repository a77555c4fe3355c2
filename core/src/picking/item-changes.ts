import type { Money } from '../money';
import type { OrderItem } from '../orders/order';
import { findSubstitute, getOrderedItems } from '../orders/supply';
import { formatQuantity, type Quantity } from '../quantity';
import { describeNewAllergens } from './substitutes';
import { getChargeableWeight, isAboveChargeableWeight } from './weight';

/** How one ordered item differs from what is supplied. */
export interface ItemChange {
  item: OrderItem;
  substitute: OrderItem | undefined;
  /** For example "Ordered 3, only 2 available". */
  description: string;
  /** The effect of the item on the order's total, without that of its substitute. */
  totalDelta: Money;
}

export function listItemChanges(items: readonly OrderItem[]): ItemChange[] {
  return getOrderedItems(items)
    .filter((item) => item.suppliedQty !== item.qty)
    .map((item) => ({
      item,
      substitute: findSubstitute(items, item.id),
      description: `Ordered ${formatQuantity(item.qty, item)}, ${describeSupply(item)}`,
      totalDelta: item.total - item.estimatedTotal,
    }));
}

/** For example "2 × Milk" or "0.5 kg × Bananas". */
export function formatItem(qty: Quantity, item: Pick<OrderItem, 'name' | 'unit' | 'sellByWeight'>): string {
  return `${formatQuantity(qty, item)} × ${item.name}`;
}

/** Returns one row for each short item, for the packing slip and for mail. */
export function getShortageRows(items: readonly OrderItem[]): { label: string; value: string }[] {
  return listItemChanges(items)
    .filter(({ item }) => item.isShort)
    .map((change) => ({ label: change.item.name, value: describeShortItem(change) }));
}

function describeShortItem({ item, description, substitute }: ItemChange): string {
  if (!substitute || substitute.suppliedQty === 0) return description;
  const sentence = `${description}. Replaced with ${formatItem(substitute.suppliedQty, substitute)}.`;
  if (substitute.newAllergens.length === 0) return sentence;
  return `${sentence} ${describeNewAllergens(substitute.newAllergens, item.name)}`;
}

function describeSupply(item: OrderItem): string {
  const suppliedText = formatQuantity(item.suppliedQty, item);
  if (item.reductionReason !== null) return `supplied ${suppliedText}: ${item.reductionReason}`;
  if (item.suppliedQty === 0) return 'none available';
  if (item.isShort || !item.sellByWeight) return `only ${suppliedText} available`;
  if (!isAboveChargeableWeight(item, item.suppliedQty)) return `weighed ${suppliedText}`;
  return `weighed ${suppliedText}, charged for ${formatQuantity(getChargeableWeight(item), item)}`;
}
