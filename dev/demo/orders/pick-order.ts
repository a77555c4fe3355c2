import { api } from '@grocer/core/api';
import type { Order, OrderItem } from '@grocer/core/orders/order';
import { multiplyQuantities } from '@grocer/core/quantity';
import type { Person } from '../../fixtures/person';

/** Below 1, so that a weighing never takes stock that a later demo order needs. */
const WEIGHT_FACTOR = 0.96;
const MIN_SUBSTITUTE_STOCK = 15;
const ITEMS_PER_BAG = 5;

/** Picks every item, with the last counted one short by one, and packs the order. */
export async function pickOrder(picker: Person, { id: orderId, items }: Order): Promise<Order> {
  const shortItem = items.findLast((item) => !item.sellByWeight);
  for (const item of items) {
    const fullQty = item.sellByWeight ? multiplyQuantities(item.qty, WEIGHT_FACTOR) : item.qty;
    await picker.call(api.picking.pick, {
      orderId,
      itemId: item.id,
      qty: item === shortItem ? fullQty - 1 : fullQty,
    });
  }
  if (shortItem) await addSuggestedSubstitute(picker, orderId, shortItem);
  return picker.call(api.picking.pack, { orderId, bagCount: Math.ceil(items.length / ITEMS_PER_BAG) });
}

async function addSuggestedSubstitute(
  picker: Person,
  orderId: string,
  { id: itemId }: OrderItem,
): Promise<void> {
  const { items } = await picker.call(api.picking.suggestSubstitutes, { orderId, itemId });
  const product = items.find(({ stock, sellByWeight }) => !sellByWeight && stock >= MIN_SUBSTITUTE_STOCK);
  if (!product) return;
  await picker.call(api.picking.addSubstitute, {
    orderId,
    itemId,
    productId: product.id,
    qty: 1,
    acceptNewAllergens: true,
  });
}
