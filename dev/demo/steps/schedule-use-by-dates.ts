import { api } from '@grocer/core/api';
import type { Demo } from '../demo';
import { getByName } from '../get-by-name';

const DATED_GOODS = [
  { name: 'Baby spinach', qty: 3, daysLeft: -1 },
  { name: 'Strawberries', qty: 4, daysLeft: 0 },
  { name: 'All-butter croissants', qty: 2, daysLeft: 0 },
  { name: 'Chicken breast fillets', qty: 2, daysLeft: 1 },
  { name: 'Peach yoghurt', qty: 5, daysLeft: 2 },
  { name: 'Skimmed milk', qty: 3, daysLeft: 3 },
];

/** Receives dated goods two days ago, so that the expiring list has entries. */
export function scheduleUseByDates({ now, staff, products, timeline, branchIds }: Demo): void {
  const items = DATED_GOODS.map(({ name, qty, daysLeft }) => ({
    productId: getByName(products, name).id,
    qty,
    useBy: now.plus({ days: daysLeft }).toISODate(),
  }));
  const receivedAt = now.startOf('day').minus({ days: 2 }).set({ hour: 6 });
  timeline.schedule(receivedAt, () => staff.call(api.stock.receive, { branchId: branchIds.main, items }));
}
