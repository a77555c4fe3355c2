import { getDefaultUnit } from '@grocer/core/catalog/default-unit';
import { PACK_UNITS } from '@grocer/core/catalog/pack-size';
import { type Product, productFields, productQuantity } from '@grocer/core/catalog/product';
import type { ProductType } from '@grocer/core/catalog/product-type';
import { positiveQuantity, quantity } from '@grocer/core/quantity';
import { countedQuantity } from '@grocer/core/stock/api';
import type { StoreUnits } from '@grocer/core/stores/units';
import { customAlphabet } from 'nanoid/non-secure';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import type { Form } from '../../../ui/form/use-form';

/** `productFields`, adapted to inputs that may be left empty and to the labels of bundle items. */
export const productFormSchema = productFields.extend({
  stock: countedQuantity.nullable().transform((stock) => stock ?? 0),
  lowStock: quantity.nullable().transform((lowStock) => lowStock ?? 0),
  /** Blocks saving, which would otherwise omit the pending image. */
  isUploading: z.boolean().refine((isUploading) => !isUploading, 'Wait for the picture to finish uploading.'),
  packSize: z
    .object({ amount: positiveQuantity.nullable(), unit: z.enum(PACK_UNITS) })
    .transform(({ amount, unit }) => (amount === null ? null : { amount, unit })),
  bundleItems: z.array(
    productQuantity.extend({ name: z.string(), unit: z.string(), sellByWeight: z.boolean() }),
  ),
});

export type ProductFormValues = z.input<typeof productFormSchema>;
export type ProductForm = Form<ProductFormValues>;

const DEFAULT_PACK_UNITS = { kg: 'g', lb: 'oz' } as const;

const generateSkuDigits = customAlphabet('0123456789', 7);

export function getNewProductValues(
  type: ProductType | undefined,
  barcode: string | undefined,
  units: StoreUnits,
): DefaultValues<ProductFormValues> {
  return {
    typeId: type?.id,
    name: '',
    sku: `P${generateSkuDigits()}`,
    unit: getDefaultUnit(type?.sellByWeight ?? false, units),
    price: undefined,
    taxRate: null,
    categoryId: null,
    step: 0.25,
    stock: null,
    lowStock: null,
    images: [],
    isUploading: false,
    active: true,
    bundleItems: [],
    description: '',
    brand: '',
    packSize: { amount: null, unit: DEFAULT_PACK_UNITS[units.weight] },
    allergens: [],
    cost: null,
    shelf: '',
    barcodes: barcode ? [barcode] : [],
  };
}

export function toFormValues(product: Product, units: StoreUnits): ProductFormValues {
  return {
    ...product,
    isUploading: false,
    stock: null,
    lowStock: product.lowStock || null,
    packSize: product.packSize ?? { amount: null, unit: DEFAULT_PACK_UNITS[units.weight] },
  };
}
