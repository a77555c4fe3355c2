import { api } from '@grocer/core/api';
import { createOutOrder } from '@grocer/dev/fixtures/runs';
import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import { screen, waitFor } from '@testing-library/react-native/pure';
import { renderApp, site } from './support/render-app';
import { fillField, pressButton } from './support/user-actions';

let shop: Shop;
beforeEach(async () => {
  shop = await openShop(site);
});

test('the rider sheet stays open when its order becomes ready', async () => {
  const { id: orderId } = await shop.placeOrder([[await shop.addProduct(), 1]]);
  await shop.staff.call(api.orders.advance, { orderId, status: 'preparing' });
  await renderApp(shop.owner, `orders/${orderId}`);
  await pressButton('Assign rider');
  await screen.findByText('Who delivers #1001?');

  await shop.staff.call(api.orders.advance, { orderId, status: 'ready' });

  await waitFor(() => expect(screen.queryByText('Mark ready')).toBeNull());
  expect(screen.getByText('Who delivers #1001?')).toBeOnTheScreen();
});

test("a customer's reason for cancelling is kept when the shop accepts the order", async () => {
  const { id: orderId } = await shop.placeOrder([[await shop.addProduct(), 1]]);
  await renderApp(shop.customer, `shop/orders/${orderId}`);
  await pressButton('Cancel order');
  await fillField('Reason', 'Ordered twice');

  await shop.staff.call(api.orders.advance, { orderId, status: 'preparing' });

  await waitFor(() => expect(screen.queryByRole('heading', { name: 'Order received' })).toBeNull());
  expect(screen.getByDisplayValue('Ordered twice')).toBeOnTheScreen();
});

test("a handover's cash amount is kept when a failed attempt replaces the card's button", async () => {
  const { id: orderId } = await createOutOrder(shop);
  await renderApp(shop.staff, 'orders/out');
  await pressButton('Delivered');
  await fillField('Cash received', '50.00');

  await shop.staff.call(api.doorstep.failAttempt, { orderId, reason: 'Nobody home' });

  await screen.findByText('Rebook');
  expect(screen.getByDisplayValue('50.00')).toBeOnTheScreen();
});
