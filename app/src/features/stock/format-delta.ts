import type { Product } from '@grocer/core/catalog/product';
import { formatQuantity, type Quantity } from '@grocer/core/quantity';

/** Returns "+3", "−0.5 kg" or "No change". */
export function formatDelta(delta: Quantity, product: Product): string {
  if (delta === 0) return 'No change';
  return `${delta > 0 ? '+' : '−'}${formatQuantity(Math.abs(delta), product)}`;
}
