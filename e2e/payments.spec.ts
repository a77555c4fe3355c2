import { api } from '@grocer/core/api';
import { creditWallet, enableCard } from '@grocer/dev/fixtures/payments';
import type { Page } from '@playwright/test';
import { refundOneUnit } from './steps/money';
import { addToCart, fillCheckoutForm, getPlaceOrderButton, payOnGatewayPage } from './support/checkout';
import { button, text } from './support/screen';
import { expect, test } from './support/test';

/** Opens a filled-in checkout whose total is 12.00. */
async function openCheckout(shop, open, method: RegExp): Promise<Page> {
  await addToCart(shop.customer, await shop.addProduct({ price: 900 }), 1);
  const page = await open(shop.customer, '/shop/checkout');
  await fillCheckoutForm(page);
  await page.getByRole('radio', { name: method }).click();
  return page;
}

test('check 11: a wallet balance of 10 is refused for a total of 12 @tablet', async ({ shop, open }) => {
  await creditWallet(shop.owner, shop.customer, 1000);
  const page = await openCheckout(shop, open, /^Wallet/);

  await button(page, 'Place order · £12.00').click();

  await expect(text(page, "There isn't enough in the wallet.")).toBeVisible();
  expect(await shop.customer.call(api.wallet.get, {})).toEqual({ balance: 1000 });
  expect((await shop.owner.call(api.orders.list, {})).items).toEqual([]);
});

test('a customer tops up inside checkout and pays from the wallet', async ({ shop, open }) => {
  await Promise.all([enableCard(shop), creditWallet(shop.owner, shop.customer, 1000)]);
  const page = await openCheckout(shop, open, /^Wallet/);

  await button(page, 'Top up').click();
  await payOnGatewayPage(button(page, 'Pay by card'), '£2.00');
  await expect(text(page, 'Balance £12.00')).toBeVisible();
  await getPlaceOrderButton(page).click();

  await expect(text(page.getByRole('region', { name: 'Payment' }), 'Charged')).toBeVisible();
});

test("a card order is paid on the gateway's page", async ({ shop, open }) => {
  await enableCard(shop);
  const page = await openCheckout(shop, open, /^Card/);
  await getPlaceOrderButton(page).click();

  const gatewayPage = await payOnGatewayPage(button(page, 'Pay now'), '£12.00');

  await expect(text(gatewayPage, 'Payment confirmed')).toBeVisible();
  await expect(text(page, 'Held on the card')).toBeVisible();
});

test('staff refund one item in cash, which gets a credit note and leaves the drawer', async ({
  shop,
  open,
}) => {
  const { id: orderId } = await shop.placeOrder([[await shop.addProduct(), 3]]);
  for (const status of ['preparing', 'ready', 'out'] as const)
    await shop.staff.call(api.orders.advance, { orderId, status });
  await shop.staff.call(api.orders.advance, { orderId, status: 'delivered', cashCollected: 660 });
  const page = await open(shop.staff, `/orders/${orderId}`);

  await refundOneUnit(page, 'Milk', '£1.20', { isRepaidInCash: true });

  await button(page, /^Credit note C-000001/).click();
  await expect(page.getByRole('group', { name: 'Items' })).toHaveText(/1 × Milk.*Total refunded£1.20/);
  await page.goto('/cash-up');
  await button(page, /^High Street/).click();
  await expect(page.getByRole('group', { name: 'Added to the drawer: £5.40' })).toBeVisible();
});

/** Delivers an order with 0.20 still due, and returns its id. */
async function deliverUnderpaidOrder(shop): Promise<string> {
  const { id: orderId } = await shop.placeOrder([[await shop.addProduct(), 3]]);
  for (const status of ['preparing', 'ready', 'out'] as const)
    await shop.staff.call(api.orders.advance, { orderId, status });
  await shop.staff.call(api.orders.advance, { orderId, status: 'delivered', cashCollected: 640 });
  return orderId;
}

test('staff are not offered a write-off above their refund limit', async ({ shop, open }) => {
  await shop.owner.call(api.payments.setRefundLimit, { staffRefundLimit: 19 });
  const page = await open(shop.staff, `/orders/${await deliverUnderpaidOrder(shop)}`);

  await expect(text(page, 'Only an owner can write off this much.')).toBeVisible();
  await expect(button(page, 'Write off')).toBeHidden();
});

test('staff write off the cash that was short at the door', async ({ shop, open }) => {
  const orderId = await deliverUnderpaidOrder(shop);
  const page = await open(shop.staff, `/orders/${orderId}`);

  await button(page, 'Write off').click();
  await page.getByLabel('Reason').fill('No change');
  await button(page, 'Write off £0.20').click();

  await button(page, /^Credit note C-000001/).click();
  await expect(page.getByRole('group', { name: 'Items' })).toHaveText(/Total no longer owed£0.20/);
});
