import { z } from 'zod';
import { categoryIcon } from '../catalog/category';
import { endpoint } from '../endpoint';
import { id } from '../fields';
import { orderStatus } from '../orders/order';
import { OWNERS } from '../team/roles';
import { dateRange } from '../date-range';

export const TOP_PRODUCT_COUNT = 10;

const periodTotals = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  /** The totals of the orders delivered in the period, less `refunded` and write-offs. */
  revenue: z.int(),
  /** The refunds on those orders, whenever they were made. */
  refunded: z.int(),
  deliveredCount: z.int(),
  averageBasket: z.int(),
  /** Customers with an order delivered in the period. */
  customerCount: z.int(),
  /** Those with two or more. */
  repeatCustomerCount: z.int(),
  /** Those with no delivery from any branch before the period. */
  newCustomerCount: z.int(),
  wasteCost: z.int(),
  /** Waste entries that `wasteCost` omits, because the product had no cost price. */
  uncostedWasteCount: z.int(),
  /** The orders in `deliveredCount` that went to an address, so not those collected from a branch. */
  deliveryCount: z.int(),
  /** Those that arrived by the end of their slot. */
  onTimeCount: z.int(),
  /** The lines that customers ordered, in the orders in `deliveredCount`. */
  lineCount: z.int(),
  /** Those that were not short, missing, substituted or refused. */
  fullLineCount: z.int(),
});
export type PeriodTotals = z.output<typeof periodTotals>;

const daySales = z.object({
  date: z.iso.date(),
  revenue: z.int(),
  refunded: z.int(),
  deliveredCount: z.int(),
});
export type DaySales = z.output<typeof daySales>;

const topProduct = z.object({
  productId: id,
  name: z.string(),
  unit: z.string(),
  sellByWeight: z.boolean(),
  image: z.string().nullable(),
  categoryIcon: categoryIcon.nullable(),
  archived: z.boolean(),
  qty: z.number(),
  /** The sum of the billed lines, before refunds. */
  amount: z.int(),
});
export type TopProduct = z.output<typeof topProduct>;

/** `weekday` 0 is Sunday. Hours in which no order was placed are omitted. */
const busyHour = z.object({ weekday: z.int(), hour: z.int(), orderCount: z.int() });
export type BusyHour = z.output<typeof busyHour>;

const riderDeliveries = periodTotals
  .pick({ deliveryCount: true, onTimeCount: true })
  .extend({ riderId: id, name: z.string() });
export type RiderDeliveries = z.output<typeof riderDeliveries>;

const report = z.object({
  current: periodTotals,
  previous: periodTotals,
  salesByDay: z.array(daySales),
  previousSalesByDay: z.array(daySales),
  topProducts: z.array(topProduct),
  /** The orders placed in the period, by their current status. */
  ordersByStatus: z.partialRecord(orderStatus, z.int()),
  busyHours: z.array(busyHour),
  /** Sorted by `deliveryCount`, highest first. */
  riders: z.array(riderDeliveries),
});
export type Report = z.output<typeof report>;

export const analyticsApi = {
  getReport: endpoint({
    summary:
      "Get sales, products and customers for a range of the store's days, and totals for the range before",
    method: 'GET',
    path: '/stores/:storeId/analytics',
    access: OWNERS,
    expensive: true,
    input: dateRange.safeExtend({ branchId: id.optional() }),
    output: report,
  }),
};
