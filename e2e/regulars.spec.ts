import { api } from '@grocer/core/api';
import { enableCard, payByCard } from '@grocer/dev/fixtures/payments';
import { FAR_AWAY } from '@grocer/dev/fixtures/places';
import { enterAddress, getPlaceOrderButton, getSlotOption } from './support/checkout';
import { getLatestOrder } from './support/orders';
import { button, field, sheet, text } from './support/screen';
import { expect, test } from './support/test';

test('a customer outside every zone orders a pasted list, and collects it', async ({ shop, open }) => {
  await shop.owner.call(api.stores.updateBranch, { branchId: shop.branchId, offersCollection: true });
  await shop.addProduct({ name: 'Milk', price: 120 });
  await shop.addProduct({ name: 'Organic oat milk', price: 200 });
  await shop.addProduct({ name: 'Bananas', price: 100, typeId: shop.types.weighed, unit: 'kg' });

  const page = await open(shop.customer, '/shop/list');
  await field(page, 'Paste or type your list').fill('2 milk, bananas 1,5kg, saffron');
  await button(page, 'Find my items').click();
  await expect(page.getByRole('status').filter({ hasText: "We couldn't find" })).toContainText('saffron');
  await button(page, 'Swap').click();
  await button(sheet(page), /Organic oat milk/).click();
  await button(page, 'Add 2 items to cart').click();

  await button(page, /^Check out/).click();
  await enterAddress(page, FAR_AWAY);
  await button(page, 'Collect instead').click();
  await getSlotOption(page).click();
  await field(page, 'Phone').fill('07700 900123');
  await page.getByRole('radio', { name: 'Cash at the counter' }).click();
  await button(page, 'Place order · £5.50').click();
  await expect(text(page, 'Ask for order #')).toBeVisible();

  const order = await getLatestOrder(shop.customer);
  const staffPage = await open(shop.staff, `/orders/${order.id}`);
  for (const label of ['Accept', 'Mark ready']) await button(staffPage, label).click();
  await expect(page.getByRole('heading', { name: 'Ready to collect' })).toBeVisible();
  for (const label of ['Hand over', 'Mark collected']) await button(staffPage, label).click();
  await expect(page.getByRole('heading', { name: 'Collected' })).toBeVisible();
});

test('staff take an order by phone, typing one product after another', async ({ shop, open }) => {
  await shop.addProduct({ name: 'Milk', price: 120 });
  await shop.addProduct({ name: 'Bread', price: 150 });

  const page = await open(shop.staff, '/orders');
  await button(page, 'Take a phone order').click();
  await field(page, 'Name').fill('Mrs Okafor');
  await field(page, 'Phone').fill('01632 960123');
  await enterAddress(page);
  await field(page, 'Add a product').click();
  await page.keyboard.type('2 milk\nbread\n');
  await expect(getPlaceOrderButton(page)).toContainText('£6.90');
  await getSlotOption(page).click();
  await expect(page.getByRole('radio', { name: 'Wallet' })).toBeHidden();
  await getPlaceOrderButton(page).click();

  await expect(text(page, '01632 960123 · Ordered by phone')).toBeVisible();
});

test('a customer moves a card order and adds a forgotten item to it', async ({ site, shop, open }) => {
  await enableCard(shop);
  await shop.addProduct({ name: 'Bread', price: 150 });
  const order = await shop.placeOrder([[await shop.addProduct(), 1]], { paymentMethodId: shop.methods.card });
  await payByCard(site, shop.customer, order.id);

  const page = await open(shop.customer, `/shop/orders/${order.id}`);
  await button(page, 'Change time').click();
  await sheet(page).getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(2).click();
  await getSlotOption(page).click();
  await button(page, 'Save time').click();
  const getSlotDate = async () => (await shop.staff.call(api.orders.get, { orderId: order.id })).slotDate;
  await expect.poll(getSlotDate).not.toBe(order.slotDate);

  await button(page, 'Add items').click();
  await field(page, 'Add a product').fill('bread');
  await button(page, /^Bread/).click();
  const paymentPage = page.context().waitForEvent('page');
  await button(page, 'Approve £5.70 by card').click();
  await button(await paymentPage, /^Pay/).click();
  await button(page, 'Add to order · £1.50').click();

  await expect(page.getByRole('group', { name: 'Total: £5.70', exact: true })).toBeVisible();
});
