import type { Product } from '../catalog/product';
import { type Quantity, toThousandths } from '../quantity';

type VersionedStock = Pick<Product, 'stock' | 'stockVersion'>;
export type StockedProduct = Pick<Product, 'id' | 'branchId' | 'stock' | 'stockVersion' | 'bundleItems'>;

/** Returns `product` with any level from `getLevel` that has a higher `stockVersion` than its own. */
export function applyStockLevels<Item extends StockedProduct>(
  product: Item,
  getLevel: (productId: string) => VersionedStock | undefined,
): Item {
  if (product.bundleItems.length === 0) return applyNewerLevel(product, getLevel(product.id));
  const bundleItems = product.bundleItems.map((item) => applyNewerLevel(item, getLevel(item.productId)));
  return { ...product, bundleItems, stock: getBundleStock(bundleItems) };
}

function applyNewerLevel<Item extends VersionedStock>(item: Item, level: VersionedStock | undefined): Item {
  if (!level || level.stockVersion <= item.stockVersion) return item;
  return { ...item, stock: level.stock, stockVersion: level.stockVersion };
}

function getBundleStock(components: Product['bundleItems']): Quantity {
  const bundleCounts = components.map(({ stock, qty }) => toThousandths(stock) / toThousandths(qty));
  return Math.max(0, Math.floor(Math.min(...bundleCounts)));
}
