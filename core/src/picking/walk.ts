import { z } from 'zod';
import { product } from '../catalog/product';
import { type Order, order, type OrderItem } from '../orders/order';
import { findSubstitute, getOrderedItems } from '../orders/supply';
import { scaleLabelLayout } from './scale-label';

export const MAX_WALK_ORDERS = 12;

const walkProduct = product
  .pick({
    id: true,
    sku: true,
    barcodes: true,
    price: true,
    brand: true,
    packSize: true,
    containedAllergens: true,
  })
  .extend({ shelf: z.string() });
export type WalkProduct = z.output<typeof walkProduct>;

/** The orders that one picker collects together, each in its own crate. */
export const walk = z.object({
  orders: z.array(order),
  /** The products of the items and of their components, in shelf order. */
  products: z.array(walkProduct),
  scaleLabelLayout,
});
export type Walk = z.output<typeof walk>;

export interface WalkLine {
  order: Order;
  item: OrderItem;
  product: WalkProduct;
  /** Empty unless the item is a bundle. */
  components: (OrderItem['components'][number] & { product: WalkProduct })[];
  substitute: OrderItem | undefined;
}

export interface PickProgress {
  itemCount: number;
  pickedCount: number;
}

/** Counts ordered items only, not their substitutes. */
export function countPickedItems(items: readonly OrderItem[]): PickProgress {
  const orderedItems = getOrderedItems(items);
  return {
    itemCount: orderedItems.length,
    pickedCount: orderedItems.filter((item) => item.pickedQty !== null).length,
  };
}

export function isClaimed({ status, crateNumber }: Pick<Order, 'status' | 'crateNumber'>): boolean {
  return status === 'preparing' && crateNumber !== null;
}

/** Returns the ordered items in shelf order, then by crate. A bundle is placed at its first product. */
export function listWalkLines({ orders, products }: Pick<Walk, 'orders' | 'products'>): WalkLine[] {
  const productsById = new Map(products.map((entry, index) => [entry.id, { ...entry, index }]));

  function getProduct(productId: string): WalkProduct & { index: number } {
    const entry = productsById.get(productId);
    if (!entry) throw new RangeError(`products has no entry for productId ${productId}`);
    return entry;
  }
  function getShelfIndex({ item }: WalkLine): number {
    return Math.min(...[item, ...item.components].map(({ productId }) => getProduct(productId).index));
  }

  return orders
    .flatMap((walkOrder) =>
      getOrderedItems(walkOrder.items).map((item) => ({
        order: walkOrder,
        item,
        product: getProduct(item.productId),
        components: item.components
          .map((part) => ({ ...part, product: getProduct(part.productId) }))
          .sort((a, b) => a.product.index - b.product.index),
        substitute: findSubstitute(walkOrder.items, item.id),
      })),
    )
    .sort((a, b) => getShelfIndex(a) - getShelfIndex(b));
}
