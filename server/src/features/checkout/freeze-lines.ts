import type { ProductQuantity } from '@grocer/core/catalog/product';
import type { QuotableLine } from '@grocer/core/checkout/quote-order';
import type { ItemPreferences } from '@grocer/core/orders/item-preferences';
import type { OrderItem } from '@grocer/core/orders/order';
import { refuseFraction } from '@grocer/core/quantity';
import { Refusal } from '@grocer/core/refusal';
import { sumByProduct } from '@grocer/core/stock/demand';
import { sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { prepared } from '../../db/prepared';
import { products } from '../../db/tables/catalog';
import type { Tx } from '../../db/transact';
import { joinProductTables, PRODUCT_FIELDS } from '../catalog/select-products';

export type FrozenLine = QuotableLine &
  Partial<ItemPreferences> &
  Pick<OrderItem, 'image' | 'categoryIcon' | 'components'>;

const LINE_FIELDS = pick(PRODUCT_FIELDS, [
  'id',
  'active',
  'name',
  'unit',
  'sellByWeight',
  'categoryId',
  'categoryIcon',
  'price',
  'taxRate',
  'images',
  'bundleItems',
]);

const lockProducts = prepared((db) =>
  joinProductTables(db.select(LINE_FIELDS).from(products).$dynamic(), [
    sql`${products.id} = any(${sql.placeholder('productIds')})`,
  ])
    .orderBy(products.id)
    .for('share', { of: products }),
);

/** Turns a cart into order lines, one to a product, at prices that cannot change before the commit. */
export async function freezeLines(
  tx: Tx,
  branch: { storeId: string; branchId: string },
  items: (ProductQuantity & Partial<ItemPreferences>)[],
): Promise<FrozenLine[]> {
  const quantities = sumByProduct(items);
  const locked = await lockProducts(tx, { ...branch, productIds: [...quantities.keys()] });
  const byId = new Map(locked.map((product) => [product.id, product]));
  const itemsByProductId = new Map(items.map((item) => [item.productId, item]));

  return [...quantities].map(([productId, qty]) => {
    const product = byId.get(productId);
    if (!product) throw new Refusal('not_found', 'Something in your cart is no longer sold.', 'items');
    if (!product.active)
      throw new Refusal('product_unavailable', `${product.name} is not on sale right now.`, 'items');
    refuseFraction(qty, product, 'items');

    const { name, unit, sellByWeight, categoryId, categoryIcon, price, taxRate, images, bundleItems } =
      product;
    const components = bundleItems.map(
      ({ stock: _stock, stockVersion: _version, ...component }) => component,
    );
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
      components,
      allowSubstitute,
      pickerNote,
      image: images[0] ?? null,
    };
  });
}
