import { AxeBuilder } from '@axe-core/playwright';
import { api } from '@grocer/core/api';
import { HOME } from '@grocer/dev/fixtures/places';
import type { Locator, Page } from '@playwright/test';
import { createSampleData } from './screens/create-sample-data';
import { getEntryPoint, listVisits, VIEWERS } from './screens/list-visits';
import { openSheets } from './screens/open-sheets';
import { createScreenDriver } from './screens/screen-driver';
import { getPlaceOrderButton, getSlotOption } from './support/checkout';
import { button, field } from './support/screen';
import { expect, test } from './support/test';

const MAX_TAB_PRESSES = 60;

function createAxe(page: Page) {
  // Legacy mode runs in the page itself, and differs only for cross-origin frames, which the app has none of.
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
}

async function expectNothingSerious(axe: AxeBuilder, name: string) {
  const { violations } = await axe.analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(findings, name).toEqual([]);
}

/** Resolves once the app has rendered in `colorScheme`. */
async function switchColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const heading = page.getByRole('heading').first();
  const previousColor = await heading.evaluate((element) => getComputedStyle(element).color);
  await page.emulateMedia({ colorScheme });
  await expect(heading).not.toHaveCSS('color', previousColor);
}

for (const viewer of VIEWERS) {
  test(`axe reports nothing serious on the ${viewer} screens and sheets`, async ({ site, shop, open }) => {
    test.slow();
    await createSampleData(shop);
    const { person, path } = await getEntryPoint(site, shop, viewer);
    const page = await open(person, path);
    const driver = createScreenDriver(page);
    await driver.waitUntilLoaded();
    const visits = await listVisits(page, shop, viewer);
    expect(visits).not.toEqual([]);

    const seenTitles = new Set<string>();
    for (const visit of visits) {
      await driver.openScreen(visit);
      await expectNothingSerious(createAxe(page), visit.name);

      await switchColorScheme(page, 'dark');
      await expectNothingSerious(createAxe(page).withRules('color-contrast'), `${visit.name}, dark`);
      await switchColorScheme(page, 'light');

      for await (const title of openSheets(page, driver, seenTitles)) {
        await expectNothingSerious(createAxe(page).include('[role=dialog]'), `${visit.name}: ${title}`);
      }
    }
  });
}

async function tabTo(page: Page, target: Locator) {
  await expect(target).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await expect(target).toHaveCSS('outline-style', 'solid');
}

test('an order can be placed by keyboard alone, with a visible focus', async ({ shop, open }) => {
  await shop.addProduct({ name: 'Olive oil' });
  const page = await open(shop.customer, '/shop', { hasTouch: false });
  async function activateControl(target: Locator, key: 'Enter' | 'Space') {
    await tabTo(page, target);
    await page.keyboard.press(key);
  }
  async function typeInField(label: string, value: string) {
    await tabTo(page, field(page, label));
    await page.keyboard.type(value);
  }

  await activateControl(button(page, 'Add Olive oil'), 'Enter');
  await activateControl(button(page, /^View cart/), 'Enter');
  await activateControl(button(page, /^Check out/), 'Enter');
  await typeInField('Address', HOME.address);
  await activateControl(button(page, HOME.address), 'Enter');
  await activateControl(getSlotOption(page), 'Space');
  await typeInField('Phone', '07700 900123');
  await activateControl(page.getByRole('radio', { name: 'Cash on delivery' }), 'Space');
  await activateControl(getPlaceOrderButton(page), 'Enter');

  await expect(page.getByRole('heading', { name: 'Order received' })).toBeVisible();
  expect((await shop.owner.call(api.orders.list, {})).items).toMatchObject([{ address: HOME.address }]);
});
