import { stockDemand } from '@grocer/core/stock/demand';
import { transact } from '@grocer/server/db/transact';
import { moveStock } from '@grocer/server/features/stock/move-stock';
import type { DateTime } from 'luxon';
import { type Demo, type DemoProduct, HISTORY_DAYS } from '../demo';
import type { OrderPlan } from '../orders/order-plan';
import { random } from '../random';

/** The products that end up low or out of stock at the main branch, with their final stock. */
const SCARCE_STOCK: Record<string, number> = {
  'Ripe avocado': 3,
  'Sourdough baguette': 2,
  'Double cream': 4,
  'Salmon fillets': 5,
  Cherries: 0,
  'Dressed crab': 0,
};

/** Each branch receives the coming week's demand every week, and its final stock with the first delivery. */
export function scheduleStock(demo: Demo, orderPlans: OrderPlan[]): void {
  const { site, store, staff, timeline, branchIds } = demo;
  const stockedProducts = demo.products.filter(({ baseKind }) => baseKind !== 'bundle');

  for (const branchId of Object.values(branchIds)) {
    const branchPlans = orderPlans.filter(({ customer }) => customer.zone.branchId === branchId);
    for (let daysAgo = HISTORY_DAYS + 1; daysAgo > 0; daysAgo -= 7) {
      const deliveredAt = demo.now.startOf('day').minus({ days: daysAgo }).set({ hour: 5 });
      const demand = getWeeklyDemand(branchPlans, deliveredAt);
      const deltas = stockedProducts.flatMap((product): [string, number][] => {
        const finalStock = daysAgo > HISTORY_DAYS ? getFinalStock(product, branchId === branchIds.main) : 0;
        const qty = (demand.get(product.id) ?? 0) + finalStock;
        return qty > 0 ? [[product.id, qty]] : [];
      });
      const movement = { storeId: store.id, branchId, userId: staff.id, at: deliveredAt.toJSDate() };
      timeline.schedule(deliveredAt, () =>
        transact(site.server.services, (tx) =>
          moveStock(tx, { ...movement, reason: 'restock', deltas: new Map(deltas) }),
        ),
      );
    }
  }
}

function getWeeklyDemand(orderPlans: OrderPlan[], start: DateTime): Map<string, number> {
  const end = start.plus({ weeks: 1 });
  return stockDemand(
    orderPlans
      .filter(({ placedAt }) => placedAt >= start && placedAt < end)
      .flatMap(({ basket }) => basket)
      .map(({ product, qty }) => ({ productId: product.id, qty, components: product.bundleItems })),
  );
}

function getFinalStock({ name, popularity }: DemoProduct, isMainBranch: boolean): number {
  return (
    (isMainBranch ? SCARCE_STOCK[name] : undefined) ??
    random.number.int({ min: 10, max: 24 }) + 6 * popularity
  );
}
