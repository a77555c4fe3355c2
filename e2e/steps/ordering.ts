import { expect, type Page } from '@playwright/test';
import { enterAddress, getPlaceOrderButton, getSlotOption, payOnGatewayPage } from '../support/checkout';
import { button, field, text } from '../support/screen';
import { openMenuEntry } from './navigation';

export const getDayOption = (page: Page, dayLabel: string) => page.getByRole('radio', { name: dayLabel });

/** Requires the "Shop at a store" screen. */
export async function joinStore(page: Page, storeCode: string) {
  await field(page, 'Store code').fill(storeCode);
  await button(page, 'Open the shop').click();
  await expect(button(page, 'Search the shop')).toBeVisible();
}

export async function openCheckout(page: Page) {
  await button(page, /^View cart/).click();
  await button(page, /^Check out/).click();
}

/** Tops up an empty wallet with `total` by card, and pays from it. */
export async function checkOutWithTopUp(page: Page, { dayLabel, total }) {
  await openCheckout(page);
  await enterAddress(page);
  await getDayOption(page, dayLabel).click();
  await getSlotOption(page).click();
  await field(page, 'Phone').fill('07700 900123');
  await page.getByRole('radio', { name: /^Wallet/ }).click();
  await button(page, 'Top up').click();
  await payOnGatewayPage(button(page, 'Pay by card'), total);
  await expect(text(page, `Balance ${total}`)).toBeVisible();
  await getPlaceOrderButton(page).click();
  await expect(page.getByRole('heading', { name: 'Order received' })).toBeVisible();
}

export async function takePhoneOrder(page: Page, { callerName, address, items, dayLabel, total }) {
  await openMenuEntry(page, 'Phone order');
  await enterAddress(page, { address });
  await field(page, 'Name').fill(callerName);
  await field(page, 'Phone').fill('01632 960123');
  await field(page, 'Add a product').fill(items);
  await field(page, 'Add a product').press('Enter');
  await expect(getPlaceOrderButton(page)).toContainText(total);
  await getDayOption(page, dayLabel).click();
  await getSlotOption(page).click();
  await getPlaceOrderButton(page).click();
  await expect(text(page, 'Ordered by phone')).toBeVisible();
}
