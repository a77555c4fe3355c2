import { api } from '@grocer/core/api';
import { sum } from '@grocer/core/decimal';
import { findSiteViolations } from '@grocer/dev/fixtures/invariants';
import { creditWallet, enableCard, payByCard } from '@grocer/dev/fixtures/payments';
import { newEmail, signIn } from '@grocer/dev/fixtures/person';
import { SHOP } from '@grocer/dev/fixtures/places';
import { hire } from '@grocer/dev/fixtures/team';
import { deliverNextStop, planRuns, waitForStopCount } from './steps/dispatch';
import { countCash } from './steps/money';
import { button, sheet, text } from './support/screen';
import { expect, test } from './support/test';

test.use({ hasWebGl: false });

const PAYMENT_KINDS = ['card', 'cod', 'wallet', 'card', ...Array(8).fill('cod')];
const FAILED_ADDRESS = 'House 1, Elm Road';
const REFUSING_ADDRESS = 'House 2, Elm Road';
// 2 milk at 1.20, bread at 2.00 and a fee of 3.00.
const ORDER_TOTAL = 740;

/** Odd house numbers are north of the shop and even ones south, so each side is one run. */
async function createReadyOrders(site, shop, basket) {
  await enableCard(shop);
  await creditWallet(shop.owner, shop.customer, ORDER_TOTAL);
  for (const [index, kind] of PAYMENT_KINDS.entries()) {
    const { id: orderId } = await shop.placeOrder(basket, {
      address: `House ${index + 1}, Elm Road`,
      lat: SHOP.lat + (index % 2 === 0 ? 1 : -1) * (0.005 + 0.001 * index),
      lng: SHOP.lng,
      paymentMethodId: shop.methods[kind],
    });
    if (kind === 'card') await payByCard(site, shop.customer, orderId);
    for (const status of ['preparing', 'ready'])
      await shop.staff.call(api.orders.advance, { orderId, status });
  }
}

async function completeRun(page) {
  const nextStop = page.getByRole('region', { name: 'Next stop' });
  await button(page, 'Start run').click();
  for (let stopCount = 6; stopCount > 0; stopCount--) {
    await waitForStopCount(page, stopCount);
    const address = await text(nextStop, 'Elm Road').textContent();
    if (address === FAILED_ADDRESS) {
      await button(nextStop, "Can't deliver").click();
      await sheet(page).getByRole('radio', { name: 'Nobody home' }).click();
      await button(sheet(page), 'Mark not delivered').click();
      continue;
    }
    if (address === REFUSING_ADDRESS) {
      await button(nextStop, 'Item refused').click();
      await button(sheet(page), 'Add Milk').click();
      await sheet(page).getByRole('radio', { name: 'Not wanted' }).click();
      await button(sheet(page), 'Take off the bill').click();
      await expect(nextStop.getByRole('group', { name: 'Cash to collect: £6.20' })).toBeVisible();
    }
    await deliverNextStop(page);
  }
  await expect(text(page, 'Nothing to deliver')).toBeVisible();
}

test('twelve orders on two runs, with a failure and a refused line, leave cash, stock and ledger in agreement', async ({
  site,
  shop,
  open,
}) => {
  test.slow();
  const milk = await shop.addProduct();
  const bread = await shop.addProduct({ name: 'Bread', price: 200 });
  await createReadyOrders(site, shop, [
    [milk, 2],
    [bread, 1],
  ]);
  const riders = [shop.rider, await hire(shop.owner, await signIn(site, newEmail('courier')), 'rider')];
  for (const { id: riderId } of riders) {
    await shop.staff.call(api.dispatch.startShift, { riderId, loadLimit: 6 });
    await shop.staff.call(api.cashUp.setFloat, { riderId, float: 2000 });
  }

  const page = await open(shop.staff, '/dispatch');
  await planRuns(page);
  await button(page, 'Confirm runs').click();
  await expect(text(page, '6 not seen')).toHaveCount(2);
  const [firstOrder] = (await shop.staff.call(api.orders.list, { status: 'ready' })).items;
  const [northRider, southRider] = firstOrder.riderId === riders[0].id ? riders : riders.toReversed();

  await page.goto('/');
  for (const rider of riders) await completeRun(await open(rider));

  await button(page, /1 failed delivery/).click();
  await button(page, 'Restock').click();
  await button(page, 'Mark returned').click();
  await sheet(page).getByRole('group', { name: 'Milk' }).getByRole('checkbox', { name: 'Waste' }).click();
  await button(sheet(page), 'Mark returned').click();
  await expect(text(page, 'Nothing has come back')).toBeVisible();

  // Each has a float of 20.00. North has four cash orders, and south has five, less one milk.
  await countCash(page, northRider.name, '49.60');
  await countCash(page, southRider.name, '55.80');

  await site.server.catchUp();
  const { items } = await shop.staff.call(api.orders.list, {});
  const orders = await Promise.all(items.map(({ id }) => shop.staff.call(api.orders.get, { orderId: id })));
  expect(sum(orders.map(({ paid, repaid }) => paid - repaid))).toBe(11 * ORDER_TOTAL - 120);
  expect([await shop.stockOf(milk), await shop.stockOf(bread)]).toEqual([100 - 24 + 1, 100 - 11]);
  expect(await findSiteViolations(site, shop.store.id)).toEqual([]);
});
