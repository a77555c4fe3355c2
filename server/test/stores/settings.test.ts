import { api } from '@grocer/core/api';
import { caller } from '@grocer/dev/fixtures/person';
import { FAR_AWAY } from '@grocer/dev/fixtures/places';
import { openShop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { listen } from '../support/listen';
import { site } from '../support/site';

describe('settings', () => {
  test('an update changes only the fields that it names', async () => {
    const { owner, customer, store } = await openShop(site);

    await owner.call(api.stores.update, { primaryColor: '#B3261E', contactPhone: '020 7946 0000' });

    const expectedStore = { ...store, primaryColor: '#b3261e', contactPhone: '020 7946 0000' };
    expect(await customer.call(api.stores.get, {})).toEqual(expectedStore);
  });

  test('the currency and the store code cannot be changed', async () => {
    const { owner, store } = await openShop(site);

    await owner.send(api.stores.update, { currency: 'JPY', code: 'AAAAAA' });

    expect(await owner.call(api.stores.get, {})).toEqual(store);
  });

  test('an update is announced to connected customers', async () => {
    const { owner, customer, store } = await openShop(site);
    const listener = await listen(site, store.id, customer);

    await owner.call(api.stores.update, { layout: { homeSections: ['fresh'], productView: 'list' } });

    await expect.poll(() => listener.messages).toContainEqual({ type: 'changed', topic: 'store' });
  });

  test.for([
    ['name', ' '],
    ['timeZone', '+01:00'],
    ['primaryColor', 'red'],
    ['contactEmail', 'shop at example'],
    ['contactPhone', 'call us'],
    ['logoUrl', 'logo.png'],
  ])('an invalid %s is refused', async ([field, value]) => {
    const { owner } = await openShop(site);

    await expect(owner.call(api.stores.update, { [field]: value })).rejects.toMatchObject({ field });
  });

  test('anyone can read the policies as the owner wrote them', async () => {
    const { owner, store } = await openShop(site);
    const policies = { terms: 'Returns\n\nWithin 2 days <b>only</b>.', privacyNotice: '' };

    await owner.call(api.stores.updatePolicies, policies);

    expect(await caller(site, { storeId: store.id }).call(api.stores.getPolicies, {})).toEqual(policies);
  });
});

describe('skipping Ready', () => {
  async function createPreparingOrder() {
    const shop = await openShop(site);
    const { id: orderId } = await shop.placeOrder([[await shop.addProduct(), 1]]);
    const advanceTo = (status) => shop.staff.call(api.orders.advance, { orderId, status });
    await shop.staff.call(api.orders.assignRider, { orderId, riderId: shop.rider.id });
    await advanceTo('preparing');
    return { advanceTo, skipReady: () => shop.owner.call(api.stores.update, { workflowSkipReady: true }) };
  }

  test('an order goes from preparing to out', async () => {
    const { advanceTo, skipReady } = await createPreparingOrder();

    await skipReady();

    await expect(advanceTo('ready')).rejects.toMatchObject({ code: 'wrong_state' });
    expect(await advanceTo('out')).toMatchObject({ status: 'out' });
  });

  test('an order that was already ready can still go out', async () => {
    const { advanceTo, skipReady } = await createPreparingOrder();
    await advanceTo('ready');

    await skipReady();

    expect(await advanceTo('out')).toMatchObject({ status: 'out' });
  });
});

describe('branches', () => {
  test('a new branch is open and listed last', async () => {
    const { owner } = await openShop(site);

    await owner.call(api.stores.createBranch, { name: 'North', ...FAR_AWAY });

    const { branches } = await owner.call(api.stores.get, {});
    expect(branches).toMatchObject([{ name: 'High Street' }, { name: 'North', open: true }]);
  });

  test('a name is unique in the store, in any letter case', async () => {
    const { owner } = await openShop(site);

    const request = owner.call(api.stores.createBranch, { name: 'HIGH STREET', ...FAR_AWAY });

    await expect(request).rejects.toMatchObject({ code: 'duplicate', field: 'name' });
  });

  test('concurrent requests cannot exceed 50 branches', async () => {
    const { owner } = await openShop(site);

    await Promise.allSettled(
      Array.from({ length: 55 }, (_, index) =>
        owner.call(api.stores.createBranch, { name: `Branch ${index}`, ...FAR_AWAY }),
      ),
    );

    expect((await owner.call(api.stores.get, {})).branches).toHaveLength(50);
  });

  test('a closed branch takes no orders until it is reopened', async () => {
    const { owner, branchId, addProduct, placeOrder } = await openShop(site);
    const milk = await addProduct();

    await owner.call(api.stores.updateBranch, { branchId, open: false });
    await expect(placeOrder([[milk, 1]])).rejects.toMatchObject({ code: 'branch_closed' });

    await owner.call(api.stores.updateBranch, { branchId, open: true });
    expect(await placeOrder([[milk, 1]])).toMatchObject({ status: 'new' });
  });

  test('closing a branch keeps the orders that it already has', async () => {
    const { owner, branchId, addProduct, placeOrder } = await openShop(site);
    const { id: orderId } = await placeOrder([[await addProduct(), 1]]);

    await owner.call(api.stores.updateBranch, { branchId, open: false });

    const order = await owner.call(api.orders.advance, { orderId, status: 'preparing' });
    expect(order.status).toBe('preparing');
  });
});
