import { api } from '@grocer/core/api';
import type { Person } from '@grocer/dev/fixtures/person';
import { HOME } from '@grocer/dev/fixtures/places';
import type { Locator, Page } from '@playwright/test';
import { button, field } from './screen';

export const getPlaceOrderButton = (page: Page) => button(page, /^Place order/);
export const getSlotOption = (page: Page) => page.getByRole('radio', { name: '10:00–12:00' });

export async function addToCart(person: Person, product: { id: string }, qty: number) {
  await person.call(api.cart.update, { items: [{ productId: product.id, qty }] });
}

export async function enterAddress(page: Page, { address }: { address: string } = HOME) {
  await field(page, 'Address').fill(address);
  await button(page, address).click();
}

/** Fills in what a first order needs. */
export async function fillCheckoutForm(page: Page) {
  await enterAddress(page);
  await getSlotOption(page).click();
  await field(page, 'Phone').fill('07700 900123');
  await page.getByRole('radio', { name: 'Cash on delivery' }).click();
}

export async function payOnGatewayPage(opener: Locator, amount: string) {
  const [gatewayPage] = await Promise.all([opener.page().context().waitForEvent('page'), opener.click()]);
  await button(gatewayPage, `Pay ${amount}`).click();
  return gatewayPage;
}
