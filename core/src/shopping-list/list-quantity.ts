import { parseSellingUnit, toMeasure } from '../catalog/measure';
import { multiplyQuantities, type Quantity } from '../quantity';
import type { ShopProduct } from '../shop/shop-product';
import type { ListEntry } from './parse-entry';

type SizedProduct = Pick<ShopProduct, 'name' | 'unit' | 'step' | 'sellByWeight' | 'packSize'>;

interface ListQuantity {
  qty: Quantity;
  /** Whether `qty` differs noticeably from the amount in the entry, or that amount could not be converted. */
  isApproximate: boolean;
}

const RELATIVE_TOLERANCE = 0.05;

/** Converts the amount in `entry` to the nearest positive multiple of the product's `step`. */
export function getListQuantity(entry: ListEntry, product: SizedProduct): ListQuantity {
  const requestedQty = getRequestedQuantity(entry, product);
  if (requestedQty === undefined) {
    return {
      qty: roundToStep(product.sellByWeight ? 0 : (entry.packCount ?? entry.count ?? 1), product),
      isApproximate: true,
    };
  }
  const qty = roundToStep(requestedQty, product);
  return { qty, isApproximate: Math.abs(qty - requestedQty) > RELATIVE_TOLERANCE * requestedQty };
}

/** Returns undefined if the amount has no equivalent in the product's unit, like "6 apples" sold by weight. */
function getRequestedQuantity(
  { text, packCount, count, measure }: ListEntry,
  product: SizedProduct,
): number | undefined {
  // The number is part of the name, as in "5 spice".
  if (!product.sellByWeight && ` ${product.name}`.toLowerCase().includes(` ${text}`.toLowerCase())) return 1;

  const productMeasure = product.sellByWeight
    ? parseSellingUnit(product.unit)
    : product.packSize && toMeasure(product.packSize);
  const multiplier = packCount ?? count;
  if (measure) {
    return measure.unit === productMeasure?.unit
      ? ((multiplier ?? 1) * measure.amount) / productMeasure.amount
      : undefined;
  }
  if (multiplier === undefined) return product.step;
  if (product.sellByWeight) return Number.isInteger(multiplier) ? undefined : multiplier;
  return count && productMeasure?.unit === 'pack' ? count / productMeasure.amount : multiplier;
}

function roundToStep(qty: number, { step }: SizedProduct): Quantity {
  return multiplyQuantities(Math.max(1, Math.round(qty / step)), step);
}
