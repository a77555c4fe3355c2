import assert from 'node:assert';
import { api } from '@grocer/core/api';
import type { ListedOrder } from '@grocer/core/orders/listed-order';
import type { Role } from '@grocer/core/team/roles';
import type { Shop } from '@grocer/dev/fixtures/shop';

export type SampleShop = Pick<Shop, Role | 'store'>;
type Params = Record<string, string>;

/** One resolver for each path parameter. A resolver may also override a parameter that comes before its own. */
const RESOLVERS: Record<string, (shop: SampleShop, screenName: string) => Params | Promise<Params>> = {
  storeId: ({ store }) => ({ storeId: store.id }),
  userId: ({ customer }) => ({ userId: customer.id }),
  actorId: ({ owner }) => ({ actorId: owner.id }),
  riderId: ({ rider }) => ({ riderId: rider.id }),
  productId: async ({ owner }) => ({
    productId: getFirstId(await owner.call(api.catalog.listProducts, { q: 'butter' })),
  }),
  zoneId: async ({ owner }) => ({ zoneId: getFirstId(await owner.call(api.delivery.listZones, {})) }),
  ruleId: async ({ owner }) => ({ ruleId: getFirstId(await owner.call(api.rules.list, {})) }),
  cashUpId: async ({ owner }) => ({ cashUpId: getFirstId(await owner.call(api.cashUp.list, {})) }),
  chargeId: async ({ customer }) => ({
    chargeId: (await customer.call(api.cards.createTopUp, { amount: 2000 })).id,
  }),
  async importId({ owner, store }) {
    const file = new File(['name,price\nOat milk,1.80\nRye bread,2.40\nHoney,ask'], 'new-products.csv');
    return { importId: (await owner.call(api.imports.create, { file, branchId: store.branches[0].id })).id };
  },
  orderId: async (shop, screenName) => ({ orderId: getFirstId(await listOrders(shop, screenName)) }),
  async receiptId({ customer }) {
    const orderId = getFirstId(await customer.call(api.orders.list, { status: 'delivered' }));
    return { orderId, receiptId: getFirstId(await customer.call(api.receipts.list, { orderId })) };
  },
};

export async function fillPath(shop: SampleShop, screen: Record<'name' | 'path', string>): Promise<string> {
  const paramPattern = /:(\w+)\??/g;
  const params: Params = {};
  for (const [, paramName] of screen.path.matchAll(paramPattern)) {
    const resolveParams = RESOLVERS[paramName];
    assert(
      resolveParams,
      `${screen.name} needs a resolver for :${paramName} in e2e/screens/sample-params.ts`,
    );
    Object.assign(params, await resolveParams(shop, screen.name));
  }
  return `/${screen.path.replaceAll(paramPattern, (_match, paramName) => params[paramName])}`;
}

/** Returns the orders in the status that suits the screen. */
async function listOrders(
  { staff, rider, customer }: SampleShop,
  screenName: string,
): Promise<{ items: ListedOrder[] }> {
  switch (screenName) {
    case 'Stop':
      return rider.call(api.orders.list, { status: 'ready' });
    case 'NewOrder':
    case 'AddItemsByStaff':
      return sortByAmountDue(await staff.call(api.orders.list, { status: 'new' }));
    case 'Order':
      return sortByAmountDue(await staff.call(api.orders.list, { status: 'out' }));
    case 'DeliveredOrder':
      return customer.call(api.orders.list, { status: 'delivered' });
    default:
      return customer.call(api.orders.list, { status: 'out' });
  }
}

/** Puts cash orders first, because staff can add to those and their handover has more fields. */
function sortByAmountDue({ items }: { items: ListedOrder[] }): { items: ListedOrder[] } {
  const activeOrders = items.filter(({ failedAttemptReason }) => failedAttemptReason === null);
  return { items: activeOrders.toSorted((a, b) => b.due - a.due) };
}

function getFirstId({ items }: { items: { id: string }[] }): string {
  assert(
    items[0],
    'The store has no row for this parameter. Add one to the demo and to create-sample-data.ts',
  );
  return items[0].id;
}
