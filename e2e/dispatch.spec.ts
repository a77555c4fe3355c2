import { after, MINUTE } from '@grocer/core/clock';
import { SHOP } from '@grocer/dev/fixtures/places';
import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import { button, sheet, text } from './support/screen';
import { expect, test } from './support/test';

test.use({ hasWebGl: false });

test('a planned and reordered run reaches its rider', async ({ site, shop, open }) => {
  const createOrder = (address, kmNorth) =>
    createReadyOrder(shop, { address, lat: SHOP.lat + 0.009 * kmNorth, lng: SHOP.lng, rider: null });
  const farOrder = await createOrder('2 Far Road', 2);
  await createOrder('1 Near Road', 0.5);
  // Near then far takes 12 minutes, and far then near takes 18.
  site.clock.set(after(new Date(farOrder.slotEndsAt), -15 * MINUTE));
  const page = await open(shop.staff, '/dispatch');

  await button(page, 'Shifts').click();
  await page.getByRole('switch', { name: shop.rider.name }).click();
  await button(sheet(page), 'Done').click();
  await button(page, 'Plan runs').click();
  await expect(text(page, 'Every order arrives within its slot')).toBeVisible();
  await button(page, `Deliver #${farOrder.number} earlier`).click();
  await expect(text(page, '1 stop would be late')).toBeVisible();
  await button(page, 'Confirm runs').click();
  await expect(text(page, '2 not seen')).toBeVisible();

  const riderPage = await open(shop.rider);
  await expect(button(riderPage, /Road/)).toContainText(['2 Far Road', '1 Near Road']);
  await expect(text(page, '2 not seen')).toBeHidden();
});
