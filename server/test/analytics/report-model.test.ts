import { groupBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { openSalesShop } from '../support/sales';

const SEED = 11;
const instant = fc
  .integer({ min: 0, max: 100 * 24 })
  .map((hours) => new Date(Date.UTC(2027, 1, 20, hours, 30)));
const toLondonDate = (date) => date.toLocaleDateString('sv-SE', { timeZone: 'Europe/London' });
const sumField = (items, key) => items.reduce((total, item) => total + item[key], 0);

/** Computes the report directly from the orders, without the product's code. */
function computeExpectedReport(orders, { from, to, branchId }) {
  const allDelivered = orders.filter(({ status }) => status === 'delivered');
  const delivered = allDelivered.filter(
    (order) => order.date >= from && order.date <= to && (!branchId || order.branchId === branchId),
  );
  const byCustomer = Object.entries(groupBy(delivered, (order) => order.customerId));
  const deliveredItems = delivered.flatMap(({ items }) => items);
  const byProduct = Object.entries(groupBy(deliveredItems, (item) => item.productId));
  const hasEarlierOrder = (id) => allDelivered.some((order) => order.customerId === id && order.date < from);
  return {
    current: {
      revenue: sumField(delivered, 'total'),
      deliveredCount: delivered.length,
      averageBasket: Math.round(sumField(delivered, 'total') / Math.max(delivered.length, 1)),
      customerCount: byCustomer.length,
      repeatCustomerCount: byCustomer.filter(([, ownOrders]) => ownOrders.length >= 2).length,
      newCustomerCount: byCustomer.filter(([id]) => !hasEarlierOrder(id)).length,
    },
    topProducts: byProduct
      .map(([productId, items]) => ({
        productId,
        qty: sumField(items, 'qty'),
        amount: sumField(items, 'amount'),
      }))
      .sort((a, b) => b.amount - a.amount || (a.productId < b.productId ? -1 : 1))
      .slice(0, 10),
  };
}

test('the report equals sums over the orders, for any range and branch', async () => {
  const shop = await openSalesShop();
  const products = await Promise.all(
    Array.from({ length: 30 }, (_, index) => shop.addProduct({ price: 99 + 20 * index, stock: 1000 })),
  );
  const branches = [shop.mainBranch, await shop.addBranch(products)];
  const customers = await Promise.all(Array.from({ length: 12 }, shop.addCustomer));
  const orderPlan = fc.record({
    at: instant,
    status: fc.constantFrom('delivered', 'delivered', 'delivered', 'delivered', 'cancelled', 'ready'),
    customer: fc.constantFrom(...customers),
    branch: fc.constantFrom(...branches),
    basket: fc.uniqueArray(fc.tuple(fc.constantFrom(...products), fc.integer({ min: 1, max: 4 })), {
      minLength: 4,
      selector: ([product]) => product.id,
    }),
  });
  const orders = [];
  for (const plan of fc.sample(fc.noBias(orderPlan), { seed: SEED, numRuns: 45 })) {
    orders.push({ ...(await shop.createOrder(plan)), status: plan.status, date: toLondonDate(plan.at) });
    // Later orders must then be added to existing rollup rows.
    if (orders.length % 10 === 0) await shop.getReport('2027-03-01');
  }

  const branchFilter = fc.constantFrom(undefined, ...branches.map(({ id }) => id));
  await fc.assert(
    fc.asyncProperty(instant, instant, branchFilter, async (first, second, branchId) => {
      const [from, to] = [toLondonDate(first), toLondonDate(second)].sort((a, b) => a.localeCompare(b));
      const report = await shop.getReport(from, to, branchId);
      expect(report).toMatchObject(computeExpectedReport(orders, { from, to, branchId }));
    }),
    { seed: SEED, numRuns: 40 },
  );
});
