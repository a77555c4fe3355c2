import { signIn } from '@grocer/dev/fixtures/person';
import { HOME, SHOP, squareAround } from '@grocer/dev/fixtures/places';
import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { listen } from '../support/listen';
import { site } from '../support/site';

// Tills and scripts depend on these paths and minimal bodies, so this file avoids the typed client.

let owner, customer, store, storePath, types, milk, orderFields;

function sendRequest({ token }, method, path, body?) {
  const isMultipart = body instanceof FormData;
  return fetch(`${site.url}/api/v1${path}`, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      ...(isMultipart ? {} : { 'Content-Type': 'application/json' }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
}

async function requestJson(user, method, path, body?) {
  const response = await sendRequest(user, method, path, body);
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} responded with ${response.status}: ${text}`);
  return JSON.parse(text);
}

const getFromStore = (path, user = owner) => requestJson(user, 'GET', storePath + path);
const postToStore = (path, body?, user = owner) => requestJson(user, 'POST', storePath + path, body);

function createProduct(baseKind, fields) {
  const type = types.find((candidate) => candidate.baseKind === baseKind && !candidate.sellByWeight);
  return postToStore('/products', { typeId: type.id, sku: fields.name, price: 120, unit: 'each', ...fields });
}

function placeOrder(product = milk) {
  return postToStore('/orders', { ...orderFields, items: [{ productId: product.id, qty: 3 }] }, customer);
}

async function deliverOrder({ id, total }) {
  for (const status of ['preparing', 'ready', 'out']) await postToStore(`/orders/${id}/status`, { status });
  return postToStore(`/orders/${id}/status`, { status: 'delivered', cashCollected: total });
}

beforeAll(async () => {
  [owner, customer] = await Promise.all([signIn(site), signIn(site)]);
  store = await requestJson(owner, 'POST', '/stores', {
    name: 'Corner Grocer',
    currency: 'GBP',
    timeZone: 'Europe/London',
    branch: { name: 'High Street', ...SHOP },
  });
  storePath = `/stores/${store.id}`;
  await requestJson(customer, 'POST', '/stores/join', { code: store.code });

  types = (await getFromStore('/product-types')).items;
  milk = await createProduct('grocery', { name: 'Milk', stock: 1000 });
  await postToStore('/zones', {
    name: 'Town',
    polygon: squareAround(SHOP),
    fee: 300,
    minOrder: 0,
    freeAbove: 4000,
  });
  for (const weekday of range(7))
    await postToStore('/slots', { weekday, start: '10:00', end: '12:00', capacity: 100 });

  const slot = (await getFromStore('/slots/available', customer)).items[1];
  const methods = (await getFromStore('/payment-methods', customer)).items;
  orderFields = {
    ...HOME,
    slotId: slot.slotId,
    slotDate: slot.date,
    contactName: 'Test Shopper',
    phone: '07700 900123',
    paymentMethodId: methods.find(({ kind }) => kind === 'cod').id,
  };
});

test('joining responds with the id of the store', async () => {
  expect(await requestJson(await signIn(site), 'POST', '/stores/join', { code: store.code })).toMatchObject({
    id: store.id,
  });
});

test('a product is read by id', async () => {
  const { id } = await createProduct('grocery', { name: 'Rice', stock: 5 });
  expect(await getFromStore(`/products/${id}`)).toMatchObject({
    id,
    name: 'Rice',
    sku: 'Rice',
    price: 120,
    stock: 5,
    barcodes: [],
  });
});

test('a product is changed with only the fields that differ', async () => {
  const { id } = await createProduct('grocery', { name: 'Salt', stock: 5 });
  expect(await requestJson(owner, 'PATCH', `${storePath}/products/${id}`, { price: 99 })).toMatchObject({
    name: 'Salt',
    price: 99,
    stock: 5,
  });
});

test('a bundle is created with bundleItems instead of stock', async () => {
  const { id: productId } = await createProduct('grocery', { name: 'Beans', stock: 4 });
  expect(
    await createProduct('bundle', { name: 'Twin pack', bundleItems: [{ productId, qty: 2 }] }),
  ).toMatchObject({ stock: 2 });
});

test('products are searched with q', async () => {
  expect(await getFromStore('/products?q=milk')).toMatchObject({
    items: [{ id: milk.id }],
    nextCursor: null,
  });
});

test('an available slot has its start and says whether it is full', async () => {
  expect((await getFromStore('/slots/available')).items[0]).toMatchObject({
    startsAt: expect.any(String),
    full: false,
  });
});

test("an owner's credit is in the customer's wallet", async () => {
  await postToStore('/wallet/credits', { userId: customer.id, amount: 5000, note: 'Cash' });
  expect(await getFromStore('/wallet', customer)).toEqual({ balance: 5000 });
});

test('an order is read by id', async () => {
  const { id } = await placeOrder();
  expect(await getFromStore(`/orders/${id}`)).toMatchObject({
    number: expect.any(Number),
    status: 'new',
    paymentState: 'cod_due',
    subtotal: 360,
    fee: 300,
    total: 660,
    refunded: 0,
    items: [{ id: expect.any(String), productId: milk.id, qty: 3 }],
  });
});

test('a cancelled order is listed under its status', async () => {
  const { id } = await placeOrder();
  await postToStore(`/orders/${id}/cancel`, { reason: 'Away' });
  expect((await getFromStore('/orders?status=cancelled')).items).toMatchObject([
    { id, status: 'cancelled', items: [{ productId: milk.id, qty: 3 }] },
  ]);
});

test('a list continues after 50 items with its cursor', async () => {
  await Promise.all(
    range(51).map(() => postToStore('/orders', { ...orderFields, items: [{ productId: milk.id, qty: 1 }] })),
  );
  const firstPage = await getFromStore('/orders');
  const secondPage = await getFromStore(`/orders?cursor=${firstPage.nextCursor}`);
  expect(firstPage.items).toHaveLength(50);
  expect(secondPage.items[0].number).toBeLessThan(firstPage.items[49].number);
});

test('a rider is assigned by user id', async () => {
  const { id } = await placeOrder();
  expect(await postToStore(`/orders/${id}/rider`, { riderId: owner.id })).toMatchObject({
    id,
    riderId: owner.id,
  });
});

test('the first pick claims the order and changes its bill', async () => {
  const { id, items } = await placeOrder();
  expect(await postToStore(`/orders/${id}/items/${items[0].id}/pick`, { qty: 2 })).toMatchObject({
    status: 'preparing',
    subtotal: 240,
  });
});

test('an order is delivered through its statuses', async () => {
  expect(await deliverOrder(await placeOrder())).toMatchObject({
    status: 'delivered',
    paymentState: 'collected',
  });
});

test('an amount is refunded', async () => {
  const { id } = await deliverOrder(await placeOrder());
  expect(await postToStore(`/orders/${id}/refunds`, { amount: 120, reason: 'Damaged' })).toMatchObject({
    id,
    refunded: 120,
  });
});

test('a refusal is a 4xx with a code and a message', async () => {
  const body = { ...orderFields, items: [{ productId: milk.id, qty: 1 }], expectedTotal: 1 };
  const response = await sendRequest(customer, 'POST', `${storePath}/orders`, body);
  expect(response.status).toBe(409);
  expect(await response.json()).toEqual({ error: { code: 'total_changed', message: expect.any(String) } });
});

test('a file is uploaded and applied with no options', async () => {
  const form = new FormData();
  form.set('file', new File(['name,sku,price\nTea,T1,2.50\nJam,J1,unknown\n'], 'products.csv'));
  const { id } = await postToStore('/imports', form);
  await postToStore(`/imports/${id}/apply`);
  await site.server.catchUp();
  expect(await getFromStore(`/imports/${id}`)).toMatchObject({
    state: 'done',
    errors: [{ row: 3, message: expect.any(String) }],
  });
});

test('the socket sends a new order as a row event', async () => {
  const listener = await listen(site, store.id, owner);
  const { id } = await placeOrder();
  await expect
    .poll(() => listener.messages)
    .toContainEqual({
      table: 'orders',
      eventType: 'INSERT',
      new: expect.objectContaining({ id }),
      old: null,
    });
});
