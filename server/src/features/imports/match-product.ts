import { normalizeBarcode } from '@grocer/core/catalog/barcode';
import { isEqual } from 'es-toolkit';
import { getCaseKey } from '../../catalog-file/case-key';
import type { ParsedProduct, ProductValues } from '../../catalog-file/parsed-file';
import { RowError } from '../../catalog-file/problem';
import type { ProductRow } from '../../db/tables/catalog';
import { fold } from '../../db/text-match';
import type { CatalogSlice } from './load-catalog';

/** Finds the existing product that a row describes: by SKU or, if the row has none, by barcode and then by name. */
export function matchProduct(
  { values, isSkuGenerated, isNameUnique }: ParsedProduct,
  catalog: CatalogSlice,
): ProductRow | undefined {
  const skuMatch = catalog.productsBySku.get(getCaseKey(values.sku));
  if (skuMatch) return skuMatch;

  const sortName = fold(values.name ?? '');
  const sameNameProducts = catalog.products.filter((product) => product.sortName === sortName);
  // A spreadsheet saves the SKU 0017 as 17.
  if (!isSkuGenerated)
    return isNameUnique
      ? sameNameProducts.find(({ sku }) => sku.replace(/^0+/, '') === values.sku)
      : undefined;

  const barcodeMatch = values.barcodes
    ?.map((barcode) => catalog.productsByBarcode.get(normalizeBarcode(barcode)))
    .find(Boolean);
  if (barcodeMatch || !isNameUnique) return barcodeMatch;

  const nameMatches = sameNameProducts.filter((product) => !isDifferentProduct(product, values));
  if (nameMatches.length > 1) {
    throw new RowError(
      'Several products match',
      'You have several products with this name. Add a SKU to say which one this is.',
    );
  }
  return nameMatches[0];
}

function isDifferentProduct(
  product: ProductRow,
  { brand, packSize, barcodes, unit }: ProductValues,
): boolean {
  return Boolean(
    (brand && product.brand && fold(brand) !== fold(product.brand)) ||
    (packSize && product.packSize && !isEqual(packSize, product.packSize)) ||
    (unit && fold(unit) !== fold(product.unit)) ||
    (barcodes && product.barcodes.length > 0),
  );
}
