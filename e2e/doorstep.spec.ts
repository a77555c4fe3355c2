import { api } from '@grocer/core/api';
import { createOutOrder } from '@grocer/dev/fixtures/runs';
import { button, field, sheet, text } from './support/screen';
import { expect, test } from './support/test';

test.use({ hasWebGl: false });

async function openHandover(shop, open, deliveryProof) {
  await shop.owner.call(api.stores.update, { deliveryProof });
  const order = await createOutOrder(shop);
  await shop.rider.call(api.riders.startRun, {});
  const customerPage = await open(shop.customer, `/stores/${shop.store.id}/orders/${order.id}`);
  const riderPage = await open(shop.rider);
  await button(riderPage, 'Delivered').click();
  return { customerPage, riderPage };
}

test("a rider delivers with the PIN from the customer's screen", async ({ shop, open }) => {
  const { customerPage, riderPage } = await openHandover(shop, open, 'pin');
  await button(riderPage, 'Mark delivered').click();
  await expect(text(riderPage, 'Ask the customer for their PIN.')).toBeVisible();

  await field(riderPage, "Customer's PIN").fill(await text(customerPage, /^\d{4}$/).textContent());
  await button(riderPage, 'Mark delivered').click();

  await expect(text(riderPage, 'Nothing to deliver')).toBeVisible();
});

test("a rider's photo reaches the customer", async ({ shop, open }) => {
  const { customerPage, riderPage } = await openHandover(shop, open, 'photo');
  const photo = { name: 'door.png', mimeType: 'image/png', buffer: await riderPage.screenshot() };

  const fileChooser = riderPage.waitForEvent('filechooser');
  await button(riderPage, 'Take photo').click();
  await (await fileChooser).setFiles(photo);
  await expect(button(riderPage, 'Retake photo')).toBeVisible();
  await button(riderPage, 'Mark delivered').click();

  await expect(customerPage.getByRole('img', { name: 'The delivered order' })).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
});

test('the customer follows a failed delivery and its rebooking', async ({ shop, open }) => {
  const { id: orderId } = await createOutOrder(shop);
  const customerPage = await open(shop.customer, `/stores/${shop.store.id}/orders/${orderId}`);
  await shop.rider.call(api.doorstep.failAttempt, { orderId, reason: 'Nobody home' });
  await expect(text(customerPage, "We couldn't deliver")).toBeVisible();

  const page = await open(shop.staff, '/returns');
  await button(page, 'Rebook').click();
  await sheet(page).getByRole('radio', { name: '10:00–12:00' }).click();
  await button(sheet(page), 'Rebook').click();

  await expect(customerPage.getByRole('heading', { name: 'Packed and ready' })).toBeVisible();
});
