import { api } from '@grocer/core/api';
import { signIn } from '@grocer/dev/fixtures/person';
import { FAR_AWAY, HOME, squareAround } from '@grocer/dev/fixtures/places';
import { openShop } from '@grocer/dev/fixtures/shop';
import { joinAsCustomer } from '@grocer/dev/fixtures/team';
import { site } from './site';

const PIPELINE = ['preparing', 'ready', 'out', 'delivered'];
// Sessions that start at this instant are valid at every earlier one.
const SIGN_IN_INSTANT = '2028-06-01T12:00Z';

/** A London shop whose orders can be placed and advanced at any instants in 2027. */
export async function openSalesShop() {
  site.clock.set(SIGN_IN_INSTANT);
  const shop = await openShop(site);
  const mainBranch = { id: shop.branchId, place: HOME };
  const milk = await shop.addProduct({ name: 'Milk', price: 100, stock: 10_000 });

  async function addCustomer() {
    site.clock.set(SIGN_IN_INSTANT);
    return joinAsCustomer(shop.store, await signIn(site));
  }

  async function addBranch(products = [milk]) {
    const { owner } = shop;
    const { id: branchId } = await owner.call(api.stores.createBranch, { name: 'North', ...FAR_AWAY });
    const polygon = squareAround(FAR_AWAY);
    await owner.call(api.delivery.createZone, { branchId, name: 'North', polygon, fee: 300, minOrder: 0 });
    for (const weekday of [0, 1, 2, 3, 4, 5, 6]) {
      await owner.call(api.delivery.createSlot, {
        branchId,
        weekday,
        start: '10:00',
        end: '12:00',
        capacity: 99,
      });
    }
    await owner.call(api.stock.receive, {
      branchId,
      items: products.map(({ id }) => ({ productId: id, qty: 1000 })),
    });
    return { id: branchId, place: FAR_AWAY };
  }

  /** Books the next 10:00 slot after `placedAt`, and reaches `status` at `at`. The default total is 400. */
  async function createOrder({
    at,
    placedAt = at,
    status = 'delivered',
    basket = [[milk, 1]],
    customer = shop.customer,
    branch = mainBranch,
  }) {
    site.clock.set(placedAt);
    const [slot] = (await customer.call(api.delivery.listAvailableSlots, { branchId: branch.id })).items;
    const orderArgs = shop.orderArgs(basket, { ...branch.place, slotId: slot.slotId, slotDate: slot.date });
    const order = await customer.call(api.checkout.placeOrder, orderArgs);

    site.clock.set(at);
    if (status === 'cancelled')
      await shop.staff.call(api.orders.cancel, { orderId: order.id, reason: 'Away' });
    for (const nextStatus of PIPELINE.slice(0, PIPELINE.indexOf(status) + 1)) {
      const cashCollected = nextStatus === 'delivered' ? order.total : undefined;
      await shop.staff.call(api.orders.advance, { orderId: order.id, status: nextStatus, cashCollected });
    }
    return order;
  }

  const getReport = (from, to = from, branchId?) =>
    shop.owner.call(api.analytics.getReport, { from, to, branchId });

  return { ...shop, milk, mainBranch, addCustomer, addBranch, createOrder, getReport };
}
