import { api } from '@grocer/core/api';
import { shapeCorners } from '@grocer/core/delivery/zone-shape';
import { signIn } from '@grocer/dev/fixtures/person';
import { FAR_AWAY, SHOP, squareAround } from '@grocer/dev/fixtures/places';
import { button, field, sheet, text } from './support/screen';
import { expect, test } from './support/test';

test('the owner draws and reshapes a zone while the map style is unreachable', async ({ shop, open }) => {
  const page = await open(shop.owner, 'about:blank');
  await page.route('**/dev/map-styles/*', (route) => route.abort());
  await page.goto('/delivery/zones/new');
  await expect(text(page, 'Streets unavailable')).toBeVisible();
  const canvas = page.getByRole('group', { name: 'Zone map' }).locator('canvas');

  await canvas.tap({ position: { x: 60, y: 80 } });
  await canvas.tap({ position: { x: 260, y: 80 } });
  await canvas.tap({ position: { x: 170, y: 130 } });
  // The branch is at the centre of the map, outside the outline until this drag.
  await button(page, 'Corner 3').dragTo(canvas, { targetPosition: { x: 180, y: 300 }, force: true });
  await button(page, 'Add a corner after corner 1').tap();
  await field(page, 'Name').fill('Old town');
  await field(page, 'Delivery fee').fill('1,50');
  await button(page, 'Save zone').click();

  await expect(text(page, 'Zone saved')).toBeVisible();
  expect(await shop.customer.call(api.delivery.findZone, SHOP)).toMatchObject({ name: 'Old town', fee: 150 });
  const { items } = await shop.owner.call(api.delivery.listZones, {});
  expect(shapeCorners(items[1].polygon)).toHaveLength(5);
});

test('the owner imports chosen areas in a browser without WebGL', async ({ shop, open }) => {
  const features = ['North', 'South'].map((name) => ({
    type: 'Feature',
    properties: { name },
    geometry: squareAround(FAR_AWAY),
  }));
  const buffer = Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
  const page = await open(shop.owner, 'about:blank');
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto('/delivery/zones');
  await expect(text(page, "The map can't be shown right now.")).toBeVisible();

  await button(page, 'Import').click();
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await fileChooser).setFiles({ name: 'areas.geojson', mimeType: 'application/geo+json', buffer });
  await page.getByRole('switch', { name: 'South' }).click();
  await field(page, 'Delivery fee').fill('4');
  await button(page, 'Import 1 zone').click();

  await expect(button(page, 'North £4.00 fee')).toBeVisible();
  await expect(button(page, /^South/)).toHaveCount(0);
});

test('the owner adds a slot and copies it to every day', async ({ shop, open }) => {
  const page = await open(shop.owner, '/delivery/slots');

  await button(page, 'Add a slot').click();
  await sheet(page).getByLabel('Until').fill('13:30');
  await button(page, 'Save slot').click();
  await button(page, 'Copy to other days').click();
  await page.getByRole('checkbox', { name: 'Every day' }).click();
  await button(page, 'Copy slots').click();

  await page.getByRole('radio', { name: 'Sun 2 slots' }).click();
  await expect(button(page, /^12:00–13:30/)).toBeVisible();
});

test('an address keeps its pin only while the text still contains the chosen place', async ({
  site,
  open,
}) => {
  const page = await open(await signIn(site));
  await button(page, /Create store/).click();
  const address = page.getByRole('textbox', { name: /address/i });

  await address.fill('12 orchard');
  await button(page, '12 Orchard Road').click();
  await address.fill('Flat 2, 12 Orchard Road');
  await expect(text(page, 'Pinned on the map')).toBeVisible();

  await address.fill('Flat 2, 12 Mill Lane');
  await expect(button(page, 'Drop a pin')).toBeVisible();
});
