import assert from 'node:assert';
import { api } from '@grocer/core/api';
import type { ProductFields } from '@grocer/core/catalog/product';
import { mapAsync } from 'es-toolkit';
import { BUNDLES, type DemoBundle } from '../catalog/bundles';
import { BUNDLE_CATEGORY, CATEGORIES, type DemoCategory } from '../catalog/categories';
import { drawBundle, drawProduct } from '../catalog/draw-picture';
import { type ProductRecord, readProducts } from '../catalog/read-products';
import type { DemoProduct, DemoStore } from '../demo';
import { getByName } from '../get-by-name';
import { random } from '../random';

const BUNDLE_POPULARITY = 2;

export async function createCatalog({ owner, branchIds }: DemoStore): Promise<DemoProduct[]> {
  const records = readProducts();
  const types = await owner.call(api.catalog.listTypes, {});
  const categories = await mapAsync(
    CATEGORIES,
    ({ name, icon }) => owner.call(api.catalog.createCategory, { name, icon }),
    { concurrency: 1 },
  );

  function getClassification(
    category: DemoCategory,
    sellByWeight: boolean,
  ): Pick<ProductFields, 'typeId' | 'categoryId' | 'unit' | 'taxRate'> {
    const type = types.items.find(
      (item) => item.sellByWeight === sellByWeight && (sellByWeight || item.baseKind === category.baseKind),
    );
    assert(type, `No product type for ${category.name}`);
    return {
      typeId: type.id,
      categoryId: getByName(categories, category.name).id,
      unit: sellByWeight ? 'kg' : 'each',
      taxRate: category.taxRate,
    };
  }

  async function saveProduct(
    fields: ProductFields,
    picture: Promise<File>,
    popularity: number,
  ): Promise<DemoProduct> {
    const { url } = await owner.call(api.images.upload, { file: await picture });
    const product = await owner.call(api.catalog.createProduct, {
      ...fields,
      images: [url],
      branchId: branchIds.main,
    });
    return { ...product, popularity };
  }

  function createProduct(record: ProductRecord, index: number): Promise<DemoProduct> {
    const { category, sellByWeight, popularity, name, brand, price, packSize, allergens, description } =
      record;
    const aisle = String.fromCodePoint(65 + CATEGORIES.indexOf(category));
    const fields = {
      ...getClassification(category, sellByWeight),
      name,
      brand,
      price,
      packSize,
      allergens,
      description,
      sku: formatSku(category, index),
      cost: Math.round(price * random.number.float({ min: 0.55, max: 0.78 })),
      shelf: `${aisle}${random.number.int({ min: 1, max: 6 })}`,
      // UPC number system 4 is reserved for use within a store, so no real product has these barcodes.
      barcodes: sellByWeight ? [] : [random.commerce.upc({ prefix: '4' })],
      lowStock: 3 + popularity,
    };
    return saveProduct(fields, drawProduct(record), popularity);
  }

  const products = await mapAsync(records, createProduct, { concurrency: 6 });

  function createBundle({ contents, ...bundle }: DemoBundle, index: number): Promise<DemoProduct> {
    const components = Object.keys(contents).map((name) => getByName(records, name));
    const fields = {
      ...bundle,
      ...getClassification(BUNDLE_CATEGORY, false),
      sku: formatSku(BUNDLE_CATEGORY, index),
      allergens: [...new Set(components.flatMap(({ allergens }) => allergens))],
      bundleItems: Object.entries(contents).map(([name, qty]) => ({
        productId: getByName(products, name).id,
        qty,
      })),
    };
    return saveProduct(fields, drawBundle(components), BUNDLE_POPULARITY);
  }

  return [...products, ...(await mapAsync(BUNDLES, createBundle))];
}

function formatSku({ skuPrefix }: DemoCategory, index: number): string {
  return `${skuPrefix}-${1001 + index}`;
}
