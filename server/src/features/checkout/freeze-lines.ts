import { isBundle } from '@grocer/core/catalog/kinds';
import type { ProductQuantity } from '@grocer/core/catalog/product';
import type { QuotableLine } from '@grocer/core/checkout/quote-order';
import type { ItemPreferences } from '@grocer/core/orders/item-preferences';
import type { OrderItem } from '@grocer/core/orders/order';
import { refuseFraction } from '@grocer/core/quantity';
import { Refusal } from '@grocer/core/refusal';
import { sumByProduct } from '@grocer/core/stock/demand';
import { and, eq, not, sql } from 'drizzle-orm';
import { preparedJson } from '../../db/json-rows';
import { toArrayLiteral } from '../../db/prepared';
import { categories, products, productTypes } from '../../db/tables/catalog';
import type { Tx } from '../../db/transact';
import { joinTypesAndCategories, selectProductsById } from '../catalog/select-products';

export type FrozenLine = QuotableLine &
  Partial<ItemPreferences> &
  Pick<OrderItem, 'image' | 'categoryIcon' | 'components'>;

const LINE_FIELDS = {
  id: products.id,
  active: products.active,
  baseKind: productTypes.baseKind,
  name: products.name,
  unit: products.unit,
  sellByWeight: productTypes.sellByWeight,
  categoryId: products.categoryId,
  categoryIcon: categories.icon,
  price: products.price,
  taxRate: products.taxRate,
  images: products.images,
};

const lockProducts = preparedJson((db) =>
  joinTypesAndCategories(db.select(LINE_FIELDS).from(products).$dynamic())
    .where(
      and(
        eq(products.storeId, sql.placeholder('storeId')),
        sql`${products.id} = any(${sql.placeholder('productIds')})`,
        not(products.archived),
      ),
    )
    .orderBy(products.id)
    .for('share', { of: products }),
);

/** Turns a cart into order lines, one to a product, at prices that cannot change before the commit. */
export async function freezeLines(
  tx: Tx,
  storeId: string,
  items: (ProductQuantity & Partial<ItemPreferences>)[],
): Promise<FrozenLine[]> {
  const quantities = sumByProduct(items);
  const locked = await lockProducts(tx, { storeId, productIds: toArrayLiteral(quantities.keys()) });
  const componentsById = await loadComponents(
    tx,
    storeId,
    locked.filter(isBundle).map(({ id }) => id),
  );
  const byId = new Map(locked.map((product) => [product.id, product]));
  const itemsByProductId = new Map(items.map((item) => [item.productId, item]));

  return [...quantities].map(([productId, qty]) => {
    const product = byId.get(productId);
    if (!product) throw new Refusal('not_found', 'Something in your cart is no longer sold.', 'items');
    if (!product.active)
      throw new Refusal('product_unavailable', `${product.name} is not on sale right now.`, 'items');
    refuseFraction(qty, product, 'items');

    const { name, unit, sellByWeight, categoryId, categoryIcon, price, taxRate, images } = product;
    const { allowSubstitute, pickerNote } = itemsByProductId.get(productId) ?? {};
    return {
      productId,
      name,
      unit,
      sellByWeight,
      categoryId,
      categoryIcon,
      price,
      taxRate,
      qty,
      components: componentsById.get(productId) ?? [],
      allowSubstitute,
      pickerNote,
      image: images[0] ?? null,
    };
  });
}

/** A statement of its own, so that it sees the edit of a bundle whose lock `lockProducts` had to wait for. */
async function loadComponents(
  tx: Tx,
  storeId: string,
  bundleIds: string[],
): Promise<Map<string, FrozenLine['components']>> {
  if (bundleIds.length === 0) return new Map();
  const bundles = await selectProductsById(tx, { storeId, branchId: null, productIds: bundleIds });
  return new Map(
    bundles.map(({ id, bundleItems }) => [
      id,
      bundleItems.map(({ stock: _stock, stockVersion: _version, ...component }) => component),
    ]),
  );
}
