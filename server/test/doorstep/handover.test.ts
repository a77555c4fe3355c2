import { api } from '@grocer/core/api';
import { DAY } from '@grocer/core/clock';
import { PROOF_PHOTO_RETENTION_DAYS } from '@grocer/core/doorstep/api';
import { signIn } from '@grocer/dev/fixtures/person';
import { createOutOrder } from '@grocer/dev/fixtures/runs';
import { openShop } from '@grocer/dev/fixtures/shop';
import { joinAsCustomer } from '@grocer/dev/fixtures/team';
import { describe, expect, test } from 'vitest';
import { createImageFile } from '../support/images';
import { listMailTo } from '../support/mail';
import { advanceClock } from '../support/payments';
import { query, site } from '../support/site';

/** A shop with a cash order for two items that is out with its rider. */
async function openHandoverShop(deliveryProof, minimumAge = null) {
  const shop = await openShop(site);
  await shop.owner.call(api.stores.update, { deliveryProof });
  const order = await createOutOrder(shop, { items: [{ productId: (await shop.addProduct()).id, qty: 2 }] });
  const orderId = order.id;
  await query('update orders set minimum_age = $2 where id = $1', orderId, minimumAge);
  const { pin } = await shop.customer.call(api.doorstep.getProof, { orderId });
  return {
    ...shop,
    order,
    orderId,
    pin,
    wrongPin: pin === '0000' ? '0001' : '0000',
    deliverOrder: (fields = {}, actor = shop.rider) =>
      actor.call(api.orders.advance, { orderId, status: 'delivered', cashCollected: order.due, ...fields }),
    uploadPhoto: async () =>
      shop.rider.call(api.doorstep.uploadPhoto, { orderId, file: await createImageFile() }),
    getLastNote: async () => (await shop.staff.call(api.orders.listTimeline, { orderId })).items.at(-1).note,
  };
}

test.for(['pin', 'photo'])('a rider cannot deliver without the %s', async (proof) => {
  const { deliverOrder, staff, order, orderId } = await openHandoverShop(proof);

  await expect(deliverOrder()).rejects.toMatchObject({ field: proof });

  expect(await staff.call(api.orders.get, { orderId })).toEqual(order);
});

test.for(['pin', 'photo'])('staff can deliver without the %s, and the timeline says so', async (proof) => {
  const shop = await openHandoverShop(proof);

  await shop.deliverOrder({}, shop.staff);

  expect(await shop.getLastNote()).toMatch(/^without/);
});

describe('PIN', () => {
  test("the customer's PIN completes the delivery", async () => {
    const { deliverOrder, pin, getLastNote } = await openHandoverShop('pin');

    expect(await deliverOrder({ pin })).toMatchObject({ status: 'delivered' });
    expect(await getLastNote()).toBe('PIN checked');
  });

  test.for(['rider', 'staff', 'owner'])('is not sent to the %s', async (role) => {
    const shop = await openHandoverShop('pin');

    expect(await shop[role].call(api.doorstep.getProof, { orderId: shop.orderId })).toMatchObject({
      pin: null,
    });
  });

  test('is in the mail that says the order is on its way', async () => {
    const { customer, pin } = await openHandoverShop('pin');

    const mail = (await listMailTo(customer.email)).find(({ subject }) => subject.includes('on its way'));

    expect(mail.text).toContain(pin);
  });

  test('after five wrong tries, the right one is refused too', async () => {
    const { deliverOrder, pin, wrongPin } = await openHandoverShop('pin');
    for (let attempt = 0; attempt < 5; attempt++) {
      await expect(deliverOrder({ pin: wrongPin })).rejects.toThrow("That PIN isn't right.");
    }

    await expect(deliverOrder({ pin })).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('the limit holds for simultaneous tries, whatever the letter case of the order id', async () => {
    const { deliverOrder, orderId, wrongPin } = await openHandoverShop('pin');
    const orderIds = [orderId, orderId.toUpperCase()].flatMap((id) => Array(5).fill(id));

    const errors = await Promise.all(
      orderIds.map((id) => deliverOrder({ orderId: id, pin: wrongPin }).catch((error) => error)),
    );

    expect(errors.filter(({ field }) => field === 'pin')).toHaveLength(5);
  });
});

describe('photo', () => {
  test('an uploaded photo completes the delivery', async () => {
    const shop = await openHandoverShop('photo');
    await shop.uploadPhoto();

    expect(await shop.deliverOrder()).toMatchObject({ status: 'delivered' });
  });

  test('is private to staff and the customer of the order', async () => {
    const { store, staff, customer, rider, orderId, uploadPhoto } = await openHandoverShop('photo');
    const neighbour = await joinAsCustomer(store, await signIn(site));
    await uploadPhoto();

    const responses = await Promise.all(
      [staff, customer, rider, neighbour].map((person) => person.send(api.doorstep.getPhoto, { orderId })),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404]);
    expect(responses[0].headers.get('Cache-Control')).toBe('no-store');
  });

  test('cannot be replaced after the delivery', async () => {
    const shop = await openHandoverShop('photo');
    await shop.uploadPhoto();
    await shop.deliverOrder();

    await expect(shop.uploadPhoto()).rejects.toMatchObject({ code: 'wrong_state' });
  });

  test('must be a picture', async () => {
    const { rider, orderId } = await openHandoverShop('photo');

    const upload = rider.call(api.doorstep.uploadPhoto, { orderId, file: new File(['text'], 'door.jpg') });

    await expect(upload).rejects.toMatchObject({ code: 'unreadable_file' });
  });

  test('one from a failed attempt is no proof of the next', async () => {
    const { rider, staff, orderId, uploadPhoto, deliverOrder } = await openHandoverShop('photo');
    await uploadPhoto();
    await rider.call(api.doorstep.failAttempt, { orderId, reason: 'Nobody home' });
    await staff.call(api.orders.assignRider, { orderId, riderId: rider.id });

    await expect(deliverOrder()).rejects.toMatchObject({ field: 'photo' });
  });

  test('is deleted after the retention period', async () => {
    const { orderId, uploadPhoto } = await openHandoverShop('photo');
    await uploadPhoto();

    await advanceClock((PROOF_PHOTO_RETENTION_DAYS + 1) * DAY);

    expect(await query('select from proof_photos where order_id = $1', orderId)).toEqual([]);
  });
});

describe('age check', () => {
  test.for(['rider', 'staff'])('the %s cannot skip it', async (role) => {
    const shop = await openHandoverShop('none', 18);

    await expect(shop.deliverOrder({}, shop[role])).rejects.toMatchObject({ field: 'ageCheck' });
  });

  test('a passed check is on the timeline', async () => {
    const shop = await openHandoverShop('none', 18);

    await shop.deliverOrder({ ageCheck: 'passed' });

    expect(await shop.getLastNote()).toBe('age checked (18+)');
  });

  test('without proof of age, the order is handed over only after items are taken back', async () => {
    const { rider, order, orderId, deliverOrder } = await openHandoverShop('none', 18);
    await expect(deliverOrder({ ageCheck: 'withheld' })).rejects.toMatchObject({ field: 'ageCheck' });

    const lines = [{ itemId: order.items[0].id, qty: 1 }];
    await rider.call(api.doorstep.refuseItems, { orderId, lines, reason: 'No proof of age' });

    expect(await deliverOrder({ ageCheck: 'withheld' })).toMatchObject({ status: 'delivered' });
  });
});
