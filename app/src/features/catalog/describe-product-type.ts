import { BASE_KIND_LABELS, isBundle } from '@grocer/core/catalog/kinds';
import type { ProductType } from '@grocer/core/catalog/product-type';

export function describeProductType(type: ProductType): string {
  if (isBundle(type)) return 'Several products sold as one';
  const saleMode = type.sellByWeight ? 'Sold by weight' : 'Sold by the item';
  const kindLabel = BASE_KIND_LABELS[type.baseKind];
  return kindLabel === type.name ? saleMode : `${kindLabel} · ${saleMode}`;
}
