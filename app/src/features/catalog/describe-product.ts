import { formatPackSize } from '@grocer/core/catalog/pack-size';
import type { Product } from '@grocer/core/catalog/product';

/** Returns the details that distinguish products of the same name, such as "500 g · PAS-012". */
export function describeProduct({ packSize, sku }: Product): string {
  return packSize ? `${formatPackSize(packSize)} · ${sku}` : sku;
}
