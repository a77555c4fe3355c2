import { api } from '@grocer/core/api';
import { createOffer, createRule } from '@grocer/dev/fixtures/offers';
import { creditWallet, enableCard } from '@grocer/dev/fixtures/payments';
import { HOME, SHOP } from '@grocer/dev/fixtures/places';
import { createOutOrder, createReadyOrder } from '@grocer/dev/fixtures/runs';
import type { Shop } from '@grocer/dev/fixtures/shop';

/** Gives `shop` the rows that `fillPath` and `fillScreen` need and that most lists show, far faster than loading the demo. */
export async function createSampleData(shop: Shop): Promise<void> {
  const { owner, staff, rider, customer } = shop;
  const category = await owner.call(api.catalog.createCategory, { name: 'Dairy' });
  const product = await shop.addProduct({ name: 'Butter', categoryId: category.id });
  await createOffer(shop, [product], { kind: 'percent_off', percent: 10 });
  await enableCard(shop);
  await creditWallet(owner, customer, 1000);

  await shop.placeOrder([[product, 1]]);
  await createReadyOrder(shop);
  await staff.call(api.doorstep.failAttempt, {
    orderId: (await createOutOrder(shop)).id,
    reason: 'Nobody home',
  });
  const outOrder = await createReadyOrder(shop);
  await rider.call(api.orders.advance, { orderId: outOrder.id, status: 'out' });
  const { id: orderId, total } = await createReadyOrder(shop);
  await rider.call(api.orders.advance, { orderId, status: 'out' });
  await rider.call(api.orders.advance, { orderId, status: 'delivered', cashCollected: total });
  await staff.call(api.cashUp.create, { riderId: rider.id, expected: total, counted: total });
  await staff.call(api.picking.claim, { orderIds: [(await shop.placeOrder([[product, 2]])).id] });

  await owner.call(api.tills.createKey, { name: 'Front till' });
  await createRule(shop, [], { kind: 'free_delivery' });
  await customer.call(api.addressBook.setCurrent, HOME);
  await customer.call(api.cart.update, { items: [{ productId: product.id, qty: 2 }] });
  await owner.call(api.stores.createBranch, { name: 'Market Street', ...SHOP });
}
