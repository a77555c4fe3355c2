import { api } from '@grocer/core/api';
import { DAY } from '@grocer/core/clock';
import { enableCard, payByCard } from '@grocer/dev/fixtures/payments';
import { openShop } from '@grocer/dev/fixtures/shop';
import { expect, test } from 'vitest';
import { enqueueOrderNotices } from '../../src/features/notices/enqueue-order-notices';
import { listMailTo } from '../support/mail';
import { site } from '../support/site';

async function placeOrder(fields = {}) {
  const shop = await openShop(site);
  const { id: orderId } = await shop.placeOrder([[await shop.addProduct(), 1]], fields);
  return {
    listMail: () => listMailTo(shop.customer.email),
    listSubjects: async () => (await listMailTo(shop.customer.email)).map(({ subject }) => subject),
    cancelOrder: (reason = 'Sold out') => shop.staff.call(api.orders.cancel, { orderId, reason }),
    advanceTo: (status) => shop.staff.call(api.orders.advance, { orderId, status }),
  };
}

test('a confirmation lists the slot, the lines, the total and a link', async () => {
  site.clock.set('2027-03-01T07:00:00Z');
  const shop = await openShop(site);
  const milk = await shop.addProduct();
  const bananas = await shop.addProduct({
    name: 'Bananas',
    price: 200,
    unit: 'kg',
    typeId: shop.types.weighed,
  });
  const order = await shop.placeOrder([
    [milk, 2],
    [bananas, 1.5],
  ]);

  const [mail] = await listMailTo(shop.customer.email);

  expect(mail.text.split('\n')).toEqual(
    expect.arrayContaining([
      'When: Tuesday 2 March, 10:00–12:00',
      'Where: 12 Orchard Road',
      '2 × Milk: £2.40',
      '1.5 kg Bananas: £3.00',
      'Delivery: £3.00',
      'Total: £8.40',
      `View your order: ${site.url}/stores/${shop.store.id}/orders/${order.id}`,
    ]),
  );
});

test("a confirmation gives the slot on the store's 12-hour clock", async () => {
  const shop = await openShop(site);
  await shop.owner.call(api.stores.update, { units: { ...shop.store.units, clock: '12h' } });
  await shop.placeOrder([[await shop.addProduct(), 1]]);

  const [mail] = await listMailTo(shop.customer.email);

  expect(mail.text).toContain('10am–12pm');
});

test('the customer is mailed when the order leaves, and not for the steps before', async () => {
  const { advanceTo, listSubjects } = await placeOrder();

  for (const status of ['preparing', 'ready', 'out']) {
    await advanceTo(status);
    await site.server.catchUp();
  }

  expect(await listSubjects()).toEqual(['We have your order #1001', 'Order #1001 is on its way']);
});

test('a cancellation gives the reason as text', async () => {
  const { cancelOrder, listMail } = await placeOrder();

  await cancelOrder('Van <broke> down');

  const mail = (await listMail()).at(-1);
  expect(mail.text).toContain('Reason: Van <broke> down');
  expect(mail.html).toContain('Reason: Van &lt;broke&gt; down');
});

test('an order that is already cancelled is not confirmed', async () => {
  const { cancelOrder, listSubjects } = await placeOrder();

  await cancelOrder();

  expect(await listSubjects()).toEqual(['Order #1001 was cancelled']);
});

test('a card order is confirmed only once it is paid', async () => {
  const shop = await openShop(site);
  await enableCard(shop);
  const order = await shop.placeOrder([[await shop.addProduct(), 1]], { paymentMethodId: shop.methods.card });
  expect(await listMailTo(shop.customer.email)).toEqual([]);

  await payByCard(site, shop.customer, order.id);

  expect(await listMailTo(shop.customer.email)).toMatchObject([{ subject: 'We have your order #1001' }]);
});

test('events older than a day send no mail', async () => {
  const { listSubjects } = await placeOrder();

  site.clock.advance(DAY);

  expect(await listSubjects()).toEqual([]);
});

test('concurrent sweeps send each confirmation once', async () => {
  const shop = await openShop(site);
  const milk = await shop.addProduct();
  await Promise.all(Array.from({ length: 3 }, () => shop.placeOrder([[milk, 1]])));

  await Promise.all(Array.from({ length: 4 }, () => enqueueOrderNotices(site.server.services)));

  expect(await listMailTo(shop.customer.email)).toHaveLength(3);
});
