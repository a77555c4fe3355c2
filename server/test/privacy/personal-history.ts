import { randomInt, randomUUID } from 'node:crypto';
import { api } from '@grocer/core/api';
import { MINUTE } from '@grocer/core/clock';
import { HOME } from '@grocer/dev/fixtures/places';
import { createImageFile } from '../support/images';
import { advanceClock, openPaymentShop } from '../support/payments';
import { createDevice } from '../support/push-service';

/** Sends an `Idempotency-Key`, as the app does, so that the response is stored. */
const callWithKey = (person, endpoint, args) => person.call(endpoint, args, { idempotencyKey: randomUUID() });

export const deleteAccount = (person) => person.call(api.privacy.deleteAccount, { email: person.email });

export async function deleteAndErase(person) {
  await deleteAccount(person);
  await advanceClock(2 * MINUTE);
}

/** A shop whose customer, rider and staff member have left unique details in every feature, and owe nothing. */
export async function openShopWithHistory() {
  const shop = await openPaymentShop();
  const { owner, staff, rider, customer, product } = shop;
  const suffix = randomUUID().slice(0, 8);
  const names = { customer: `Casey ${suffix}`, rider: `Robin ${suffix}`, staff: `Sasha ${suffix}` };
  const place = {
    address: `${suffix} Mill Lane`,
    doorNote: `Gate code ${suffix}`,
    lat: Number(`${HOME.lat.toFixed(4)}${randomInt(1e5, 1e6)}1`),
    lng: HOME.lng,
  };
  const contact = { ...place, contactName: `Mx ${suffix}`, phone: `07700 ${randomInt(1e5, 1e6)}` };
  const pickerNote = `Allergy ${suffix}`;
  const reason = `Agreed with ${names.customer}`;

  for (const [role, name] of Object.entries(names)) await shop[role].call(api.auth.updateAccount, { name });
  const { token: device } = createDevice();
  await customer.call(api.notices.registerDevice, device);
  await customer.call(api.auth.requestCode, { email: customer.email });
  await customer.call(api.addressBook.setCurrent, place);
  await customer.call(api.shop.setFavourite, { productId: product.id, isFavourite: true });
  await owner.call(api.team.invite, { email: customer.email, role: 'rider' });
  for (const endpoint of [api.wallet.credit, api.wallet.withdraw]) {
    await callWithKey(owner, endpoint, { userId: customer.id, amount: 500, note: reason });
  }

  const items = [{ productId: product.id, qty: 2, pickerNote }];
  const placeOrder = () =>
    callWithKey(customer, api.checkout.placeOrder, shop.orderArgs([], { ...contact, items }));
  async function dispatchOrder() {
    const order = await placeOrder();
    const key = { orderId: order.id, itemId: order.items[0].id };
    await callWithKey(staff, api.picking.pick, { ...key, qty: 2 });
    await callWithKey(staff, api.picking.pack, { orderId: order.id, bagCount: 1 });
    await staff.call(api.orders.assignRider, { orderId: order.id, riderId: rider.id });
    await callWithKey(rider, api.orders.advance, { orderId: order.id, status: 'out' });
    return key;
  }

  await callWithKey(customer, api.orders.cancel, { orderId: (await placeOrder()).id, reason });

  const returned = await dispatchOrder();
  await callWithKey(rider, api.doorstep.failAttempt, { orderId: returned.orderId, reason });
  await callWithKey(staff, api.doorstep.returnOrder, {
    orderId: returned.orderId,
    lines: [{ itemId: returned.itemId, outcome: 'wasted' }],
  });

  const { orderId, itemId } = await dispatchOrder();
  await callWithKey(rider, api.doorstep.refuseItems, { orderId, lines: [{ itemId, qty: 1 }], reason });
  await rider.call(api.doorstep.uploadPhoto, { orderId, file: await createImageFile() });
  await callWithKey(rider, api.orders.advance, { orderId, status: 'delivered', cashCollected: 1000 });
  await callWithKey(staff, api.payments.refund, { orderId, amount: 100, reason });
  await callWithKey(staff, api.payments.recordRepayment, { orderId, amount: 100 });
  await callWithKey(staff, api.cashUp.create, {
    riderId: rider.id,
    expected: 1000,
    counted: 1000,
    note: `Counted with ${names.rider}`,
  });
  await customer.call(api.cart.update, { items });

  const { address, doorNote, lat, contactName, phone } = contact;
  const details = {
    customer: [
      customer.email,
      names.customer,
      address,
      doorNote,
      String(lat),
      contactName,
      phone,
      pickerNote,
    ],
    rider: [rider.email, names.rider],
    staff: [staff.email, names.staff],
  };
  return { shop, details, deliveredOrderId: orderId };
}
