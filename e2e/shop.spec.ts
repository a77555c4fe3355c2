import { api } from '@grocer/core/api';
import { newEmail, signIn } from '@grocer/dev/fixtures/person';
import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import type { Locator, Page } from '@playwright/test';
import { enterAddress, fillCheckoutForm, getPlaceOrderButton, getSlotOption } from './support/checkout';
import { getLatestOrder } from './support/orders';
import { button, openTab, signInByCode, text } from './support/screen';
import { expect, test } from './support/test';

test('the cart works offline and syncs to the account afterwards', async ({ shop, open }) => {
  await shop.addProduct({ name: 'Bananas', price: 200, unit: 'kg', step: 0.25, typeId: shop.types.weighed });
  const page = await open(shop.customer, '/shop/products');
  const getAccountCart = async () => (await shop.customer.call(api.cart.get, {})).items;
  await expect(button(page, 'Add Bananas')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Add Bananas').click();
  await button(page, 'Increase Bananas').click();
  await expect(button(page, 'View cart: 1 item, £1.00')).toBeVisible();
  expect(await getAccountCart()).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(getAccountCart).toMatchObject([{ name: 'Bananas', qty: 0.5 }]);
});

test('a guest fills a cart from the shop link and signs in at checkout', async ({ site, shop, open }) => {
  await shop.addProduct({ name: 'Whole milk' });
  const email = newEmail();
  const page = await open(null, `/s/${shop.store.code}`);
  await button(page, 'Search the shop').click();
  await page.getByRole('searchbox').fill('milk');
  await page.getByRole('link', { name: 'Whole milk' }).click();
  await button(page, 'Add to cart').click();
  await button(page, /^View cart/).click();
  await button(page, /^Check out/).click();

  await signInByCode(page, site, email);
  await fillCheckoutForm(page);
  await getPlaceOrderButton(page).click();

  await expect(page.getByRole('heading', { name: 'Order received' })).toBeVisible();
  const customer = (await signIn(site, email)).at(shop.store.id);
  expect(await getLatestOrder(customer)).toMatchObject({
    total: 420,
    items: [{ name: 'Whole milk', qty: 1 }],
  });
});

test("a product's address opens for a guest, who can check delivery before signing in", async ({
  site,
  shop,
  open,
}) => {
  const product = await shop.addProduct();
  const memberPage = await open(shop.customer, `/shop/products/${product.id}`);
  await expect(memberPage).toHaveURL(/store=/);

  const page = await open(null, memberPage.url());
  await button(page, 'Add to cart').click();
  await button(page, 'Back').click();
  await button(page, /Add your address$/).click();
  await enterAddress(page);
  await button(page, 'Check this address').click();
  await expect(button(page, '£3.00 delivery to: 12 Orchard Road')).toBeVisible();

  await button(page, /^View cart/).click();
  await button(page, /^Check out/).click();
  await signInByCode(page, site, newEmail());
  await expect(page.getByRole('region', { name: 'Deliver to' })).toContainText('12 Orchard Road');
});

async function addTeas(shop: Shop): Promise<void> {
  await Promise.all(Array.from({ length: 40 }, (_, index) => shop.addProduct({ name: `Tea ${index + 10}` })));
}

async function scrollToLastTea(page: Page): Promise<Locator> {
  const card = page.getByRole('article', { name: 'Tea 49' });
  await page.getByRole('article', { name: 'Tea 10' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(card).toBeInViewport({ timeout: 500 });
  }).toPass();
  return card;
}

test('the product list keeps its scroll position while a product is open', async ({ shop, open }) => {
  await addTeas(shop);
  const page = await open(shop.customer, '/shop/products');
  const card = await scrollToLastTea(page);

  await card.getByText('Tea 49').click();
  await expect(button(page, 'Add to cart')).toBeVisible();
  await page.goBack();

  await expect(card).toBeInViewport();
});

test('a new search scrolls its results to the top', async ({ shop, open }) => {
  await addTeas(shop);
  const page = await open(shop.customer, '/shop/search?q=te&sort=name');
  await scrollToLastTea(page);

  await page.getByRole('searchbox').fill('tea');

  await expect(page.getByRole('article', { name: 'Tea 10' })).toBeInViewport();
});

test("a product's page shows the list's copy before its own request returns", async ({ shop, open }) => {
  const product = await shop.addProduct({ name: 'Honey' });
  const page = await open(shop.customer, '/shop/products');
  await page.route(`**/api/**/shop/products/${product.id}*`, () => undefined);

  await page.getByRole('link', { name: 'Honey' }).click();

  await expect(page.getByRole('heading', { name: 'Honey' })).toBeVisible();
});

test("the heart on a product's page saves it as a favourite", async ({ shop, open }) => {
  const product = await shop.addProduct();
  const page = await open(shop.customer, `/shop/products/${product.id}`);
  await button(page, 'Add to favourites').click();
  await expect
    .poll(() => shop.customer.call(api.shop.listFavourites, {}))
    .toEqual({ productIds: [product.id] });

  await page.reload();
  await expect(button(page, 'Remove from favourites')).toBeVisible();
});

test("a shop link takes another store's owner into the shop as a customer", async ({ site, shop, open }) => {
  const deli = await openShop(site, { store: { name: 'The Deli' } });
  await deli.addProduct({ name: 'Olives' });
  const page = await open(shop.owner, `/s/${deli.store.code}`);

  await button(page, 'Start shopping').click();

  await expect(button(page, 'Add Olives')).toBeVisible();
  await expect(page).toHaveURL('/shop');
});

test('a past order is placed again in five taps, naming what is no longer there', async ({ shop, open }) => {
  const milk = await shop.addProduct({ name: 'Milk' });
  const eggs = await shop.addProduct({ name: 'Eggs', stock: 3 });
  const figs = await shop.addProduct({ name: 'Figs' });
  const { id: orderId, total } = await shop.placeOrder([
    [milk, 2],
    [eggs, 2],
    [figs, 1],
  ]);
  await shop.staff.call(api.orders.assignRider, { orderId, riderId: shop.rider.id });
  for (const status of ['preparing', 'ready', 'out'] as const) {
    await shop.staff.call(api.orders.advance, { orderId, status });
  }
  await shop.staff.call(api.orders.advance, { orderId, status: 'delivered', cashCollected: total });
  await shop.owner.call(api.catalog.updateProduct, { productId: figs.id, active: false });
  const page = await open(shop.customer, '/shop');

  await openTab(page, 'Orders');
  await button(page, 'Order again').click();
  await expect(page.getByRole('status', { name: 'Not available' })).toContainText(
    /Figs.*No longer sold.*Eggs.*Only 1 left/,
  );
  await button(page, "Check out what's available").click();
  await getSlotOption(page).click();
  await getPlaceOrderButton(page).click();

  await expect(text(page, 'Order #1002')).toBeVisible();
  const newOrder = await getLatestOrder(shop.customer);
  expect(newOrder.items).toMatchObject([
    { name: 'Milk', qty: 2 },
    { name: 'Eggs', qty: 1 },
  ]);
});
