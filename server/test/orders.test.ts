import { api } from '@grocer/core/api';
import { signIn } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { joinAsCustomer } from '@grocer/dev/fixtures/team';
import { expect, test } from 'vitest';
import { query, site } from './support/site';

async function shopWithOrder() {
  const shop = await openShop(site);
  const milk = await shop.addProduct({ stock: 5 });
  const { id: orderId } = await shop.placeOrder([[milk, 3]]);
  const advance = (person, status, cashCollected?) =>
    person.call(api.orders.advance, { orderId, status, cashCollected });
  const cancel = (person) => person.call(api.orders.cancel, { orderId, reason: 'Changed plans' });
  const assign = () => shop.staff.call(api.orders.assignRider, { orderId, riderId: shop.rider.id });
  return { ...shop, milk, orderId, advance, cancel, assign };
}

test('staff prepare an order, and its rider delivers it for cash', async () => {
  const { staff, rider, customer, orderId, advance, assign } = await shopWithOrder();
  await advance(staff, 'preparing');
  await assign();
  await expect(advance(rider, 'ready')).rejects.toMatchObject({ code: 'forbidden' });
  await advance(staff, 'ready');
  expect(await advance(rider, 'out')).toMatchObject({ address: '12 Orchard Road', paymentState: 'cod_due' });
  await expect(advance(rider, 'delivered')).rejects.toThrow('Enter the cash collected.');

  const delivered = await advance(rider, 'delivered', 660);

  expect(delivered).toMatchObject({
    status: 'delivered',
    paymentState: 'collected',
    address: null,
    phone: null,
  });
  const timeline = await customer.call(api.orders.listTimeline, { orderId });
  expect(
    timeline.items.filter(({ kind }) => kind === 'status').map(({ status, by }) => [status, by]),
  ).toEqual(['new', 'preparing', 'ready', 'out', 'delivered'].map((status) => [status, null]));
});

test('status moves one step, forward only', async () => {
  const { staff, advance } = await shopWithOrder();
  await advance(staff, 'preparing');
  for (const status of ['new', 'preparing', 'out', 'delivered', 'cancelled']) {
    await expect(advance(staff, status)).rejects.toMatchObject({ code: 'wrong_state' });
  }
});

test('cancelling twice at once restocks once', async () => {
  const { staff, owner, milk, orderId, cancel, stockOf } = await shopWithOrder();
  await Promise.allSettled([cancel(staff), cancel(owner)]);

  expect(await stockOf(milk)).toBe(5);
  expect(
    await query(`select 1 from stock_moves where order_id = $1 and reason = 'cancel'`, orderId),
  ).toHaveLength(1);
  expect(await staff.call(api.orders.get, { orderId })).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Changed plans',
  });
});

test('a customer may cancel only while the order is new, a rider never, and staff until it is out', async () => {
  const { staff, rider, customer, advance, assign, cancel } = await shopWithOrder();
  await assign();
  await expect(cancel(rider)).rejects.toMatchObject({ code: 'forbidden' });
  await advance(staff, 'preparing');
  await expect(cancel(customer)).rejects.toThrow('The shop has started on this order.');
  await advance(staff, 'ready');
  await advance(staff, 'out');
  await expect(cancel(staff)).rejects.toThrow('already out for delivery');
});

test('an order is hidden from other customers, and from riders it is not assigned to', async () => {
  const { store, rider, orderId, cancel } = await shopWithOrder();
  for (const outsider of [rider, await joinAsCustomer(store, await signIn(site))]) {
    expect((await outsider.call(api.orders.list, {})).items).toEqual([]);
    await expect(outsider.call(api.orders.get, { orderId })).rejects.toMatchObject({ code: 'not_found' });
    await expect(cancel(outsider)).rejects.toMatchObject({ code: 'not_found' });
  }
});

test('a line keeps its name and price when the product changes', async () => {
  const { staff, milk, orderId } = await shopWithOrder();
  await staff.call(api.catalog.updateProduct, { productId: milk.id, name: 'Oat drink', price: 999 });
  expect((await staff.call(api.orders.get, { orderId })).items).toMatchObject([{ name: 'Milk', price: 120 }]);
});

test.each(['new', undefined])('orders come fifty to a page, each once (status %s)', async (status) => {
  const shop = await openShop(site);
  const milk = await shop.addProduct();
  await Promise.all(
    Array.from({ length: 53 }, () => shop.staff.call(api.checkout.placeOrder, shop.orderArgs([[milk, 1]]))),
  );

  const first = await shop.staff.call(api.orders.list, { status });
  const second = await shop.staff.call(api.orders.list, { status, cursor: first.nextCursor });

  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([50, 3, null]);
  expect(new Set([...first.items, ...second.items].map((order) => order.number)).size).toBe(53);
});

test('orders are found by number or by name, and wildcards are only text', async () => {
  const { staff, milk, placeOrder } = await shopWithOrder();
  const { id, number } = await placeOrder([[milk, 1]], { contactName: 'Flat Nine' });
  const search = async (q) => (await staff.call(api.orders.list, { q })).items.map((order) => order.id);

  expect([await search(`#${number}`), await search('nine'), await search('%')]).toEqual([[id], [id], []]);
  expect(await staff.call(api.orders.count, { q: 'nine' })).toEqual({ new: 1 });
});

test('a name search finds a closed order', async () => {
  const { staff, milk, placeOrder } = await shopWithOrder();
  const { id: orderId } = await placeOrder([[milk, 1]], { contactName: 'Flat Nine' });
  await staff.call(api.orders.cancel, { orderId, reason: 'Away' });

  expect(await staff.call(api.orders.count, { q: 'nine' })).toEqual({ cancelled: 1 });
});

test.for([
  ['zo', 'Zoe Li-Wu', 1],
  ['li', 'Zoe Li-Wu', 1],
  ['wu', 'Zoe Li-Wu', 1],
  ['oe', 'Zoe Li-Wu', 0],
  ['太郎', '山田太郎', 1],
])('a search for the two characters %s in %s has %i results', async ([q, contactName, expectedCount]) => {
  const { staff, milk, placeOrder } = await shopWithOrder();
  await placeOrder([[milk, 1]], { contactName });

  expect((await staff.call(api.orders.list, { q })).items).toHaveLength(expectedCount);
});
