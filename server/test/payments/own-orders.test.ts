import { api } from '@grocer/core/api';
import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import { openShop } from '@grocer/dev/fixtures/shop';
import { expect, test } from 'vitest';
import { site } from '../support/site';

async function deliverOwnOrder(shop, { customer, rider }) {
  const { id: orderId, due } = await createReadyOrder(shop, { customer, rider });
  await customer.call(api.orders.advance, { orderId, status: 'out' });
  return customer.call(api.orders.advance, { orderId, status: 'delivered', cashCollected: due });
}

test('staff cannot record cash for their own order when it would be in no cash-up', async () => {
  const shop = await openShop(site);

  await expect(deliverOwnOrder(shop, { customer: shop.staff, rider: null })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test("staff cannot put the cash for their own order into another rider's cash-up", async () => {
  const shop = await openShop(site);

  await expect(deliverOwnOrder(shop, { customer: shop.staff, rider: shop.rider })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('a rider who delivers their own order owes its cash', async () => {
  const shop = await openShop(site);

  const { total } = await deliverOwnOrder(shop, { customer: shop.rider, rider: shop.rider });

  expect(await shop.owner.call(api.cashUp.getRiderCash, { riderId: shop.rider.id })).toMatchObject({
    expected: total,
  });
});

test('an owner can record cash for their own order', async () => {
  const shop = await openShop(site);

  expect(await deliverOwnOrder(shop, { customer: shop.owner, rider: null })).toMatchObject({
    paymentState: 'collected',
  });
});
