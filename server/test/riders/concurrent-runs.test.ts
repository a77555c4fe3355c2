import { api } from '@grocer/core/api';
import { creditWallet } from '@grocer/dev/fixtures/payments';
import { pickProduct } from '@grocer/dev/fixtures/picking';
import { openShop } from '@grocer/dev/fixtures/shop';
import { expect, onTestFinished, test } from 'vitest';
import { waitForBlockedConnections } from '../support/locks';
import { site } from '../support/site';

/** Packs a wallet order that is one item short, so that its departure refunds the wallet. */
async function packShortOrder(shop, customer, rider) {
  const product = await shop.addProduct();
  await creditWallet(shop.owner, customer, 1000);
  const order = await customer.call(
    api.checkout.placeOrder,
    shop.orderArgs([[product, 2]], { paymentMethodId: shop.methods.wallet }),
  );
  await pickProduct(shop.staff, order, [product, 1]);
  await shop.staff.call(api.picking.pack, { orderId: order.id, bagCount: 1 });
  await shop.staff.call(api.orders.assignRider, { orderId: order.id, riderId: rider.id });
}

test('two runs that settle the same two wallets start together without a deadlock', async () => {
  const shop = await openShop(site);
  const { owner, customer, staff, rider } = shop;
  await owner.call(api.stores.update, { workflowSkipReady: true });
  for (const purchaser of [customer, owner]) await packShortOrder(shop, purchaser, rider);
  for (const purchaser of [owner, customer]) await packShortOrder(shop, purchaser, staff);

  // Both requests queue for their first wallet, and are then released at once.
  const lockHolder = await site.server.services.db.$client.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('begin');
  await lockHolder.query('select from wallets where store_id = $1 for update', [shop.store.id]);
  const responses = Promise.all([rider.send(api.riders.startRun, {}), staff.send(api.riders.startRun, {})]);
  await waitForBlockedConnections(2);
  await lockHolder.query('commit');

  expect((await responses).map(({ status }) => status)).toEqual([200, 200]);
});
