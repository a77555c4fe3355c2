import type { ProductQuantity } from '../catalog/product';
import { addQuantities, multiplyQuantities, type Quantity } from '../quantity';

export interface DemandLine extends ProductQuantity {
  /** What one of a bundle is made of. Empty for any other product. */
  components: readonly ProductQuantity[];
}

export function sumByProduct(items: readonly ProductQuantity[]): Map<string, Quantity> {
  const sums = new Map<string, Quantity>();
  for (const { productId, qty } of items) sums.set(productId, addQuantities(sums.get(productId) ?? 0, qty));
  return sums;
}

export function negateQuantities(quantities: ReadonlyMap<string, Quantity>): Map<string, Quantity> {
  return new Map([...quantities].map(([productId, qty]) => [productId, -qty]));
}

/** What one unit of a line takes off the shelves. */
export function partsOf({ productId, components }: DemandLine): readonly ProductQuantity[] {
  return components.length > 0 ? components : [{ productId, qty: 1 }];
}

/** How much of each stocked product some lines take, with bundles opened up. */
export function stockDemand(lines: readonly DemandLine[]): Map<string, Quantity> {
  return sumByProduct(
    lines.flatMap((line) =>
      partsOf(line).map(({ productId, qty }) => ({ productId, qty: multiplyQuantities(line.qty, qty) })),
    ),
  );
}
