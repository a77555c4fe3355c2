import { comparisonPrice, formatPackSize } from '@grocer/core/catalog/pack-size';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import type { Format } from '../../data/use-format';

/** "500 g · £2.40/kg" for a pack, "Sold by weight" for loose goods, and otherwise the unit. */
export function describeSize({ price, packSize, sellByWeight, unit }: ShopProduct, format: Format): string {
  if (sellByWeight) return 'Sold by weight';
  if (!packSize) return unit;
  const comparison = comparisonPrice(price, packSize);
  return `${formatPackSize(packSize)} · ${format.money(comparison.price)}/${comparison.per}`;
}
