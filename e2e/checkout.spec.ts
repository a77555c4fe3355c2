import { api } from '@grocer/core/api';
import { FAR_AWAY, HOME } from '@grocer/dev/fixtures/places';
import { openShop } from '@grocer/dev/fixtures/shop';
import {
  addToCart,
  enterAddress,
  fillCheckoutForm,
  getPlaceOrderButton,
  getSlotOption,
} from './support/checkout';
import { button, field, text } from './support/screen';
import { expect, test } from './support/test';

const listOrders = async (shop) => (await shop.owner.call(api.orders.list, {})).items;

test('check 3: with stock 2, a customer cannot order 3 @tablet', async ({ shop, open }) => {
  await addToCart(shop.customer, await shop.addProduct({ stock: 2 }), 3);
  const page = await open(shop.customer, '/shop/checkout');

  await fillCheckoutForm(page);

  await expect(text(page, 'Only 2 left')).toBeVisible();
  await expect(getPlaceOrderButton(page)).toBeDisabled();
  expect(await listOrders(shop)).toEqual([]);
});

test('check 5: a subtotal of 45 gets free delivery above 40 @tablet', async ({ shop, open }) => {
  await shop.addProduct({ name: 'Olive oil', price: 2250 });
  const page = await open(shop.customer, '/shop');
  await button(page, 'Add Olive oil').click();
  await button(page, /^View cart/).click();
  await expect(text(page, 'Add £17.50 for free delivery')).toBeVisible();
  await button(page, 'Increase Olive oil').click();
  await button(page, /^Check out/).click();
  await fillCheckoutForm(page);
  await expect(page.getByRole('group', { name: 'Delivery: Free' })).toBeVisible();

  await button(page, 'Place order · £45.00').click();

  await expect(page.getByRole('heading', { name: 'Order received' })).toBeVisible();
  expect(await listOrders(shop)).toMatchObject([{ fee: 0, total: 4500 }]);
});

test('check 6: an address outside every zone blocks checkout @tablet', async ({ shop, open }) => {
  await addToCart(shop.customer, await shop.addProduct(), 1);
  const page = await open(shop.customer, '/shop/checkout');

  await enterAddress(page, FAR_AWAY);

  await expect(text(page, "We don't deliver here yet.")).toBeVisible();
  await expect(getPlaceOrderButton(page)).toBeDisabled();
});

test('check 7: a slot at capacity is shown full and cannot be chosen @tablet', async ({ site, open }) => {
  const shop = await openShop(site, { slotCapacity: 1 });
  const milk = await shop.addProduct();
  await shop.placeOrder([[milk, 1]]);
  await addToCart(shop.customer, milk, 1);
  const page = await open(shop.customer, '/shop/checkout');

  // `shop.slot` is on the second day offered.
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(1).click();

  await expect(getSlotOption(page)).toContainText('Full');
  await expect(getSlotOption(page)).toBeDisabled();
});

test('a retry after a lost response and a reload does not order twice', async ({ shop, open }) => {
  await addToCart(shop.customer, await shop.addProduct(), 1);
  await shop.customer.call(api.addressBook.setCurrent, HOME);
  const page = await open(shop.customer, '/shop/checkout');
  async function submitOrder(phone: string) {
    await getSlotOption(page).click();
    await field(page, 'Phone').fill(phone);
    await getPlaceOrderButton(page).click();
  }
  await page.route('**/orders', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await submitOrder('07700 900123');
  await expect(button(page, 'Retry')).toBeVisible();

  await page.reload();
  await submitOrder('07700 900456');

  await expect(text(page, 'Your earlier order did go through')).toBeVisible();
  expect(await listOrders(shop)).toHaveLength(1);
});

test('leaving checkout asks first only when something was typed', async ({ shop, open }) => {
  await addToCart(shop.customer, await shop.addProduct(), 1);
  const page = await open(shop.customer, '/shop/cart');
  await button(page, /^Check out/).click();
  await expect(page.getByRole('radio', { name: 'Cash on delivery' })).toBeChecked();
  await button(page, 'Back').click();

  await button(page, /^Check out/).click();
  await field(page, 'Door note').fill('Blue door');
  await button(page, 'Back').click();

  await expect(text(page, 'Discard your changes?')).toBeVisible();
});
