import { api } from '@grocer/core/api';
import { addQuantities, type Quantity } from '@grocer/core/quantity';
import { stockDemand } from '@grocer/core/stock/demand';
import type { DateTime } from 'luxon';
import { type Demo, type DemoProduct, HISTORY_DAYS } from '../demo';
import type { OrderPlan } from '../orders/order-plan';
import { random } from '../random';

/** The products that end up low or out of stock at the main branch, with their final stock. */
const SCARCE_STOCK: Record<string, Quantity> = {
  'Ripe avocado': 3,
  'Sourdough baguette': 2,
  'Double cream': 4,
  'Salmon fillets': 5,
  Cherries: 0,
  'Dressed crab': 0,
};

/** Each branch receives the coming week's demand every week, and its final stock with the first delivery. */
export function scheduleStock(demo: Demo, orderPlans: OrderPlan[]): void {
  const { staff, timeline, branchIds } = demo;
  const stockedProducts = demo.products.filter(({ baseKind }) => baseKind !== 'bundle');

  for (const branchId of Object.values(branchIds)) {
    const branchPlans = orderPlans.filter(({ customer }) => customer.zone.branchId === branchId);
    for (let daysAgo = HISTORY_DAYS + 1; daysAgo > 0; daysAgo -= 7) {
      const receivedAt = demo.now.startOf('day').minus({ days: daysAgo }).set({ hour: 5 });
      const demand = getWeeklyDemand(branchPlans, receivedAt);
      const isFirstDelivery = daysAgo > HISTORY_DAYS;
      const items = stockedProducts
        .map((product) => {
          const finalStock = isFirstDelivery ? getFinalStock(product, branchId === branchIds.main) : 0;
          return { productId: product.id, qty: addQuantities(demand.get(product.id) ?? 0, finalStock) };
        })
        .filter(({ qty }) => qty > 0);
      timeline.schedule(receivedAt, () =>
        staff.call(api.stock.receive, { branchId, items, note: 'Weekly delivery' }),
      );
      scheduleWaste(demo, branchId, receivedAt.set({ hour: 21 }));
    }
  }
}

function scheduleWaste({ staff, timeline, products }: Demo, branchId: string, at: DateTime): void {
  const candidates = products.filter(
    ({ baseKind, name }) => baseKind === 'produce' && !(name in SCARCE_STOCK),
  );
  const items = random.helpers
    .arrayElements(candidates, { min: 2, max: 5 })
    .map(({ id }) => ({ productId: id, qty: random.number.int({ min: 1, max: 2 }) }));
  timeline.schedule(at, () => staff.call(api.stock.recordWaste, { branchId, items, note: 'Past its best' }));
}

function getWeeklyDemand(orderPlans: OrderPlan[], start: DateTime): Map<string, Quantity> {
  const end = start.plus({ weeks: 1 });
  return stockDemand(
    orderPlans
      .filter(({ placedAt }) => placedAt >= start && placedAt < end)
      .flatMap(({ basket }) => basket)
      .map(({ product, qty }) => ({ productId: product.id, qty, components: product.bundleItems })),
  );
}

function getFinalStock({ name, popularity }: DemoProduct, isMainBranch: boolean): Quantity {
  const scarceStock = isMainBranch ? SCARCE_STOCK[name] : undefined;
  return scarceStock ?? random.number.int({ min: 10, max: 24 }) + 6 * popularity;
}
