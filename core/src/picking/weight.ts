import { scaleHalfUp } from '../decimal';
import type { OrderItem } from '../orders/order';
import { type Quantity, toThousandths } from '../quantity';

/** A weight that differs from the order by more than this fraction is probably mistyped. */
const MAX_LIKELY_DEVIATION = 1 / 3;

export function isUnlikelyWeight({ qty }: Pick<OrderItem, 'qty'>, weight: Quantity): boolean {
  return Math.abs(weight - qty) > qty * MAX_LIKELY_DEVIATION;
}

/** Returns the weight at which the item reaches its `maxAmount`. Anything above it is free. */
export function getChargeableWeight({ price, maxAmount }: Pick<OrderItem, 'price' | 'maxAmount'>): Quantity {
  return Math.floor((maxAmount * 1000) / price) / 1000;
}

export function isAboveChargeableWeight(
  { price, maxAmount }: Pick<OrderItem, 'price' | 'maxAmount'>,
  weight: Quantity,
): boolean {
  return scaleHalfUp(price, toThousandths(weight), 1000) > maxAmount;
}
