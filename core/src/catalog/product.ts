import { z } from 'zod';
import { percent } from '../billing/settings';
import { id, requiredText, text } from '../fields';
import { imageUrl } from '../images/image-url';
import { money, positiveMoney } from '../money';
import { positiveQuantity, quantity } from '../quantity';
import { ALLERGENS } from './allergens';
import { categoryIcon } from './category';
import { BASE_KINDS } from './kinds';
import { packSize } from './pack-size';

export const MAX_PRODUCT_IMAGES = 6;
export const MAX_ITEM_QUANTITY = 10_000;

/** So much of a product: a line of a cart or a part of a bundle. */
export const productQuantity = z.object({
  productId: id,
  qty: positiveQuantity.max(MAX_ITEM_QUANTITY, 'That quantity is too large.'),
});
export type ProductQuantity = z.output<typeof productQuantity>;

const allergens = z.array(z.enum(ALLERGENS)).max(ALLERGENS.length);

/** What a shopkeeper may write. Stock is not here, because it changes only through movements. */
export const productFields = z.object({
  typeId: id,
  name: requiredText(200, 'Give the product a name.'),
  sku: requiredText(64, 'Enter a SKU.'),
  price: positiveMoney,
  /** Null selects the store's default rate. */
  taxRate: percent.nullable().optional(),
  unit: requiredText(20, 'Enter a unit, like "each" or "kg".'),
  categoryId: id.nullable().optional(),
  /** How much one tap adds to the cart, for goods sold by weight. */
  step: positiveQuantity.max(MAX_ITEM_QUANTITY, 'That step is too large.').optional(),
  lowStock: quantity.optional(),
  images: z.array(imageUrl).max(MAX_PRODUCT_IMAGES, `Use at most ${MAX_PRODUCT_IMAGES} pictures.`).optional(),
  active: z.boolean().optional(),
  bundleItems: z.array(productQuantity).max(50, 'A bundle holds at most 50 products.').optional(),
  description: text(5000).optional(),
  brand: text(80).optional(),
  packSize: packSize.nullable().optional(),
  allergens: allergens.optional(),
  cost: money.nullable().optional(),
  shelf: text(40).optional(),
  barcodes: z.array(requiredText(48, 'Enter a barcode.')).max(20, 'Use at most 20 barcodes.').optional(),
});
export type ProductFields = z.output<typeof productFields>;

export const product = z.object({
  id,
  typeId: id,
  baseKind: z.enum(BASE_KINDS),
  sellByWeight: z.boolean(),
  categoryId: id.nullable(),
  categoryIcon: categoryIcon.nullable(),
  name: z.string(),
  sku: z.string(),
  price: z.int(),
  taxRate: z.number().nullable(),
  unit: z.string(),
  step: z.number(),
  images: z.array(z.string()),
  active: z.boolean(),
  description: z.string(),
  brand: z.string(),
  packSize: packSize.nullable(),
  allergens,
  /** `allergens`, and for a bundle also those of its items. Shoppers are shown and filtered by these. */
  containedAllergens: allergens,
  barcodes: z.array(z.string()),
  bundleItems: z.array(
    z.object({
      productId: id,
      categoryId: id.nullable(),
      qty: z.number(),
      name: z.string(),
      unit: z.string(),
      sellByWeight: z.boolean(),
      stock: z.number(),
      stockVersion: z.int(),
    }),
  ),
  /** The branch whose stock is given. */
  branchId: id,
  stock: z.number(),
  /** Rises with each movement, so that an older figure never replaces a newer one. */
  stockVersion: z.int(),
  // Only staff are sent the rest.
  lowStock: z.number().optional(),
  cost: z.int().nullable().optional(),
  shelf: z.string().optional(),
});
export type Product = z.output<typeof product>;
