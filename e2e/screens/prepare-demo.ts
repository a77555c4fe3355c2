import assert from 'node:assert';
import { api } from '@grocer/core/api';
import { listWalkLines } from '@grocer/core/picking/walk';
import type { SampleShop } from './sample-params';

const CART_QUANTITIES = {
  Strawberries: 2,
  'Vine tomatoes': 0.5,
  'Ripe avocado': 3,
  'Sourdough baguette': 1,
  'Free-range eggs': 1,
  'Mature Cheddar': 1,
  'Salmon fillets': 2,
};
const WALK_ORDER_COUNT = 2;
const PICKED_LINE_COUNT = 3;

/** Puts the demo in the middle of a working day, and returns the query string of each screen that needs one. */
export async function prepareDemo(shop: SampleShop): Promise<Record<string, string>> {
  await Promise.all([dismissOrderAlert(shop), fillCart(shop), startWalk(shop), connectTills(shop)]);
  const [product] = (await shop.owner.call(api.catalog.listProducts, { q: 'croissants' })).items;
  const [order] = (await shop.owner.call(api.orders.list, { status: 'new' })).items;
  return {
    ShopSearch: '?q=milk',
    Dispatch: await getBusiestSlotQuery(shop),
    Products: `?selected=${product.id}`,
    Orders: `?selected=${order.id}`,
    CashUps: `?riderId=${shop.rider.id}`,
    Customers: `?selected=${shop.customer.id}`,
    MemberWallets: `?selected=${shop.customer.id}`,
  };
}

/** Otherwise the new-order alert would be in every picture of a staff screen. */
async function dismissOrderAlert({ owner }: SampleShop): Promise<void> {
  const [latestOrder] = (await owner.call(api.orders.list, {})).items;
  await owner.call(api.notices.markOrdersSeen, { latestNumber: latestOrder.number });
}

async function fillCart({ customer }: SampleShop): Promise<void> {
  for (const [name, qty] of Object.entries(CART_QUANTITIES)) {
    const [product] = (await customer.call(api.catalog.listProducts, { q: name })).items;
    assert(product, `The demo has no product named ${name}`);
    await customer.call(api.cart.update, { items: [{ productId: product.id, qty }] });
  }
}

async function connectTills({ owner, store }: SampleShop): Promise<void> {
  await owner.call(api.tills.createKey, { name: 'Front till', branchId: store.branches[0].id });
  await owner.call(api.tills.createKey, { name: 'Deli counter', branchId: store.branches[1].id });
}

async function startWalk({ staff, store }: SampleShop): Promise<void> {
  const queue = await staff.call(api.picking.listQueue, { branchId: store.branches[0].id });
  const orderIds = queue.items.slice(0, WALK_ORDER_COUNT).map(({ id }) => id);
  await staff.call(api.picking.claim, { orderIds, takeOver: true });
  const lines = listWalkLines(await staff.call(api.picking.getWalk, {}));
  for (const { order, item } of lines.slice(0, PICKED_LINE_COUNT)) {
    await staff.call(api.picking.pick, { orderId: order.id, itemId: item.id, qty: item.qty });
  }
}

async function getBusiestSlotQuery({ staff }: SampleShop): Promise<string> {
  const { items } = await staff.call(api.dispatch.listSlots, {});
  const [{ slotId, slotStartsAt }] = items.toSorted((a, b) => b.orderCount - a.orderCount);
  return `?${new URLSearchParams({ slotId, slotStartsAt })}`;
}
