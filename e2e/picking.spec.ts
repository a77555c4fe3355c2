import { api } from '@grocer/core/api';
import { DEFAULT_SCALE_LABEL_LAYOUT } from '@grocer/core/picking/scale-label';
import { creditWallet, enableCard, payByCard } from '@grocer/dev/fixtures/payments';
import { substituteProduct } from '@grocer/dev/fixtures/picking';
import type { Page } from '@playwright/test';
import { addToCart, fillCheckoutForm, getPlaceOrderButton } from './support/checkout';
import { getLatestOrder } from './support/orders';
import { button, field, sheet, text } from './support/screen';
import { expect, test } from './support/test';

test.use({ hasWebGl: false });

const getCurrentItem = (page: Page) => page.getByRole('region', { name: 'Current item' });
const addBananas = (shop) =>
  shop.addProduct({
    name: 'Bananas',
    sku: '4011',
    price: 200,
    unit: 'kg',
    typeId: shop.types.weighed,
    shelf: 'A1',
  });

async function scanBarcode(page: Page, barcode: string) {
  await field(page, 'Scan to confirm').fill(barcode);
  await page.keyboard.press('Enter');
}

for (const kind of ['card', 'wallet', 'cod'] as const) {
  test(`a ${kind} order with a weighed, a short and a substituted line reaches its receipt`, async ({
    site,
    shop,
    open,
  }) => {
    const [bananas, yoghurt, bread] = await Promise.all([
      addBananas(shop),
      shop.addProduct({ name: 'Yoghurt', price: 120, shelf: 'B1' }),
      shop.addProduct({ name: 'White bread', price: 150, shelf: 'C1' }),
      shop.addProduct({ name: 'Seeded bread', price: 190, allergens: ['sesame'] }),
      enableCard(shop),
      creditWallet(shop.owner, shop.customer, 2000),
    ]);
    const { id: orderId } = await shop.placeOrder(
      [
        [bread, 1],
        [yoghurt, 3],
        [bananas, 1],
      ],
      { paymentMethodId: shop.methods[kind] },
    );
    if (kind === 'card') await payByCard(site, shop.customer, orderId);
    await shop.staff.call(api.orders.assignRider, { orderId, riderId: shop.rider.id });
    const [picker, customer] = await Promise.all([
      open(shop.staff, '/picking'),
      open(shop.customer, `/shop/orders/${orderId}`),
    ]);

    await button(picker, 'Pick').click();
    await button(picker, 'Enter weight').click();
    await field(picker, 'Weight').fill('1,08');
    await button(picker, 'Save weight').click();

    await expect(getCurrentItem(picker)).toContainText('Yoghurt');
    await button(picker, 'Short or missing').click();
    await button(picker, 'Increase found').click({ clickCount: 2 });
    await button(picker, 'Mark as short').click();
    await button(picker, 'No substitute').click();

    await button(picker, 'Short or missing').click();
    await button(picker, 'Mark as missing').click();
    await button(picker, /^Seeded bread/).click();
    await button(picker, 'Substitute anyway').click();
    await expect(text(customer, 'Contains sesame, unlike White bread.')).toBeVisible();

    await button(picker, /^Pack order/).click();
    await button(picker, 'Increase bags').click();
    await button(picker, 'Finish').click();
    await expect(text(picker, 'Nothing left in your walk')).toBeVisible();

    await shop.rider.call(api.orders.advance, { orderId, status: 'out' });
    const cashCollected = kind === 'cod' ? 906 : undefined;
    const order = await shop.rider.call(api.orders.advance, { orderId, status: 'delivered', cashCollected });
    await button(customer, /^Receipt/).click();

    await expect(customer.getByRole('group', { name: 'Items' })).toHaveText(
      /2 × Yoghurt£2\.40.*1\.08 kg.*Bananas£2\.16.*Seeded bread£1\.50.*Delivery£3\.00.*Total£9\.06/,
    );
    expect(order).toMatchObject({ bagCount: 2, held: 0, due: 0, paid: 906 + order.repaid });
    expect(await shop.customer.call(api.wallet.get, {})).toEqual({
      balance: kind === 'wallet' ? 1094 : 2000,
    });
  });
}

test('two orders are scanned into their crates in one walk', async ({ shop, open }) => {
  const [bananas, milk] = await Promise.all([
    addBananas(shop),
    shop.addProduct({ barcodes: ['036000291452'], shelf: 'B1' }),
    shop.owner.call(api.picking.setScaleLabelLayout, { ...DEFAULT_SCALE_LABEL_LAYOUT, enabled: true }),
  ]);
  await shop.placeOrder([
    [milk, 2],
    [bananas, 1],
  ]);
  await shop.placeOrder([[bananas, 0.5]]);
  const page = await open(shop.staff, '/picking');
  await button(page, 'Pick 2 orders together').click();

  await scanBarcode(page, '5012345678900');
  await expect(text(page, /^Wrong item/)).toBeVisible();

  await scanBarcode(page, '2004011010803');
  await expect(text(page, 'Crate 1: 1.08 kg × Bananas')).toBeVisible();

  await scanBarcode(page, '2004011010803');
  await expect(text(page, 'Only 0.575 kg can be charged')).toBeVisible();
  await button(page, 'Save weight').click();
  await button(page, "Yes, that's the weight").click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(field(page, 'Scan to confirm')).toBeFocused();
  await page.keyboard.type('036000291452\n036000291452\n');
  await expect(page.getByRole('heading', { name: '3 of 3 picked' })).toBeVisible();
});

test('a customer sets preferences in the cart, and declines a substitute live', async ({ shop, open }) => {
  const [milk, oatMilk, bread] = await Promise.all(
    ['Milk', 'Oat milk', 'Bread'].map((name) => shop.addProduct({ name })),
  );
  await addToCart(shop.customer, milk, 1);
  await addToCart(shop.customer, bread, 1);
  const page = await open(shop.customer, '/shop/cart');

  await button(page.getByRole('group', { name: 'Bread' }), /^If sold out/).click();
  await page.getByRole('radio', { name: 'Nothing' }).click();
  await field(page, 'Note for the picker').fill('Thick sliced');
  await button(page, 'Save').click();
  await button(page, /^Check out/).click();
  await fillCheckoutForm(page);
  await getPlaceOrderButton(page).click();
  await expect(page.getByRole('heading', { name: /^Order #/ })).toBeVisible();
  const order = await getLatestOrder(shop.customer);
  expect(order.items).toMatchObject([
    { allowSubstitute: true },
    { allowSubstitute: false, pickerNote: 'Thick sliced' },
  ]);

  await substituteProduct(shop.staff, order, [milk, oatMilk]);
  await button(page, 'Decline substitute').click();
  await button(sheet(page), 'Decline substitute').click();

  await expect(page.getByRole('group', { name: 'After these changes: £4.20' })).toBeVisible();
});
