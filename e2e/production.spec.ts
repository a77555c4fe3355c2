import { relative } from 'node:path';
import { api } from '@grocer/core/api';
import { drawLogo } from '@grocer/dev/demo/catalog/draw-picture';
import { newEmail } from '@grocer/dev/fixtures/person';
import { HOME } from '@grocer/dev/fixtures/places';
import { BARCODE, showBarcodeToCamera } from './support/camera';
import { getPlaceOrderButton, getSlotOption } from './support/checkout';
import { test } from './support/production';
import { button, field, sheet, signInByCode, text } from './support/screen';
import { expect } from './support/test';

// One worker runs the whole file, so that the build runs once.
test.describe.configure({ mode: 'default' });

const AT_HOME = { geolocation: { latitude: HOME.lat, longitude: HOME.lng }, permissions: ['geolocation'] };

test('the web bundle contains no module of dev/', ({ site }) => {
  const modules = site.bundledModules.map((path) => relative(process.cwd(), path));
  expect(modules).toContain('app/web/main.ts');
  expect(modules.filter((path) => path.startsWith('dev/'))).toEqual([]);
});

test('files without a content hash are not cached', async ({ site }) => {
  for (const path of ['/', '/orders/new', '/service-worker.js', '/registerSW.js', '/manifest.webmanifest']) {
    const { status, headers } = await fetch(site.url + path);
    expect([status, headers.get('Cache-Control')], path).toEqual([200, 'no-cache']);
  }
});

test('a hashed file is precompressed and immutable', async ({ site }) => {
  const [scriptPath] = (await (await fetch(site.url)).text()).match(/\/assets\/[\w-]+\.js/);
  const { headers } = await fetch(site.url + scriptPath, {
    method: 'HEAD',
    headers: { 'Accept-Encoding': 'gzip, br' },
  });
  expect(headers.get('Content-Encoding')).toBe('br');
  expect(headers.get('Cache-Control')).toContain('immutable');
});

test("another release's hashed file is a 404 that is not cached", async ({ site }) => {
  const { status, headers } = await fetch(`${site.url}/assets/index-00000000.js`);
  expect([status, headers.get('Cache-Control')]).toEqual([404, 'no-cache']);
});

test('a new user signs in with a mailed code, and their order is delivered', async ({ site, shop, open }) => {
  await shop.addProduct({ name: 'Olive oil', price: 1700 });
  const customer = await open(null, '/', { ...AT_HOME, serviceWorkers: 'allow' });
  await signInByCode(customer, site, newEmail());
  await button(customer, /Shop at a store/).click();
  await field(customer, 'Store code').fill(shop.store.code);
  await button(customer, 'Open the shop').click();
  await button(customer, 'Add Olive oil').click();
  await button(customer, /^View cart/).click();
  await button(customer, /^Check out/).click();
  await field(customer, 'Address').fill(HOME.address);
  await button(customer, 'Drop a pin').click();
  await button(customer, 'Use my location').click();
  await button(customer, 'Use this spot').click();
  await getSlotOption(customer).click();
  await field(customer, 'Phone').fill('07700 900123');
  await customer.getByRole('radio', { name: 'Cash on delivery' }).click();
  await getPlaceOrderButton(customer).click();
  await expect(customer.getByRole('heading', { name: 'Order received' })).toBeVisible();

  const staff = await open(shop.staff, '/orders');
  await button(staff, /#1001/).click();
  await button(staff, 'Assign rider').click();
  await button(sheet(staff), new RegExp(`^${shop.rider.name}`)).click();
  await button(staff, 'Accept').click();
  await button(staff, 'Mark ready').click();

  const rider = await open(shop.rider, '/', AT_HOME);
  await button(rider, 'Start run').click();
  await button(rider, 'Delivered').click();
  await field(rider, 'Cash received').fill('20.00');
  await button(sheet(rider), 'Mark delivered').click();

  await expect(customer.getByRole('heading', { name: 'Delivered' })).toBeVisible();
});

test.describe('under the Content Security Policy', () => {
  test('the map loads its style from another origin, and starts its worker', async ({ shop, open }) => {
    const page = await open(shop.owner, 'about:blank');
    const [styleResponse] = await Promise.all([
      page.waitForResponse('**/light'),
      page.waitForEvent('worker'),
      page.goto('/delivery/zones'),
    ]);
    expect(styleResponse.status()).toBe(200);
    await page.waitForLoadState('networkidle');
    await expect(page.locator('canvas')).toBeVisible();
    await expect(text(page, 'Streets unavailable')).toBeHidden();
  });

  test('the scanner decodes a barcode', async ({ shop, open }) => {
    await shop.addProduct({ barcodes: [BARCODE] });
    const page = await open(shop.staff, '/stock/goods-in');
    await showBarcodeToCamera(page);
    await button(page, 'Scan with camera').click();
    await expect(field(page, 'Quantity')).toHaveValue('1');
  });

  test('a cropped logo is printed on the poster', async ({ shop, open }) => {
    const logo = await drawLogo('#1d3557');
    const page = await open(shop.owner, '/settings/branding');
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Add a logo').click(),
    ]);
    await fileChooser.setFiles({
      name: logo.name,
      mimeType: logo.type,
      buffer: Buffer.from(await logo.bytes()),
    });
    await button(page, 'Use picture').click();
    await expect(button(page, 'Change logo')).toBeVisible();
    await button(page, 'Save').click();
    await expect.poll(async () => (await shop.owner.call(api.stores.get, {})).logoUrl).not.toBeNull();

    await page.goto('/share');
    await button(page, 'Print a poster').click();

    const printedLogo = page.frameLocator('#print-frame').locator('img').first();
    await expect(printedLogo).not.toHaveJSProperty('naturalWidth', 0);
  });

  test('a new order plays the alert sound', async ({ shop, open }) => {
    const page = await open(shop.staff, '/more');
    await page.getByRole('heading', { name: 'More' }).click();
    await page.evaluate(() => {
      window.Audio = class extends Audio {
        override async play() {
          await super.play();
          document.body.dataset.sound = 'played';
        }
      };
    });
    await shop.placeOrder([[await shop.addProduct(), 1]]);
    await expect(page.locator('body')).toHaveAttribute('data-sound', 'played');
  });
});
