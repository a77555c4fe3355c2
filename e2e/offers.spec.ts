import { createCode, createOffer } from '@grocer/dev/fixtures/offers';
import { addToCart, fillCheckoutForm } from './support/checkout';
import { getLatestOrder } from './support/orders';
import { button, field, sheet, text } from './support/screen';
import { expect, test } from './support/test';

test('a guest sees the sale price that staff set', async ({ shop, open }) => {
  await shop.addProduct({ name: 'Olive oil', price: 800 });
  const page = await open(shop.staff, '/offers');
  await button(page, 'Add an offer').click();
  await field(page, 'Name').fill('Oil week');
  await button(page, 'Product').click();
  await button(sheet(page), /^Olive oil/).click();
  await field(page, 'Sale price').fill('6,50');
  await button(page, 'Save offer').click();
  await expect(text(page, 'Running')).toBeVisible();

  const guestPage = await open(null, `/s/${shop.store.code}`);

  const card = guestPage.getByRole('region', { name: 'Offers' }).getByRole('article', { name: 'Olive oil' });
  await expect(card).toContainText(/Save £1.50.*£6.50.*was £8.00/);
});

test('a multibuy and a code are named in the cart and kept on the order', async ({ shop, open }) => {
  const jam = await shop.addProduct({ name: 'Jam', price: 500 });
  await createOffer(shop, [jam], { kind: 'multibuy_free', qty: 3, paidQty: 2 }, { name: 'Jam week' });
  await createCode(shop);
  await addToCart(shop.customer, jam, 2);
  const page = await open(shop.customer, '/shop/cart');
  await expect(text(page, '3 for 2: add 1 more')).toBeVisible();

  await button(page, 'Increase Jam').click();
  await button(page, 'Add a discount code').click();
  await field(page, 'Discount code').fill('save10');
  await button(page, 'Apply code').click();
  await expect(page.getByRole('group', { name: 'Jam week: -£5.00' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Code SAVE10: -£1.00' })).toBeVisible();
  await button(page, /^Check out/).click();
  await fillCheckoutForm(page);
  await button(page, 'Place order · £12.00').click();

  await expect(page.getByRole('heading', { name: 'Order received' })).toBeVisible();
  expect(await getLatestOrder(shop.customer)).toMatchObject({ total: 1200, discountCode: 'SAVE10' });
});
