import type { z } from 'zod';
import { product } from '../catalog/product';

/** An allowlist, so that a field added to `product` stays private until it is named here. */
export const shopProduct = product.pick({
  id: true,
  name: true,
  brand: true,
  description: true,
  images: true,
  categoryId: true,
  categoryIcon: true,
  price: true,
  taxRate: true,
  unit: true,
  step: true,
  sellByWeight: true,
  packSize: true,
  containedAllergens: true,
  bundleItems: true,
  branchId: true,
  stock: true,
  stockVersion: true,
});
export type ShopProduct = z.output<typeof shopProduct>;
