import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { calendarDate, id } from '../fields';
import { orderStatus } from '../orders/order';
import { pageOf } from '../page';
import { STAFF } from '../team/roles';

const branchFilter = z.object({ branchId: id.optional() });
const countsByStatus = z.partialRecord(orderStatus, z.int());

const overview = z.object({
  /** Today in the store's time zone. */
  date: calendarDate,
  /** New orders for any date. */
  newCount: z.int(),
  lateByStatus: countsByStatus,
  /** Orders whose delivery failed, and that wait to be rebooked or returned. */
  failedCount: z.int(),
  /** Items refused at the door that wait to be restocked or wasted. */
  refusedItemCount: z.int(),
  /** Orders with money to repay, or that were delivered with money still due. */
  unsettledCount: z.int(),
  /** Orders whose slot is today. */
  todayByStatus: countsByStatus,
  /** The totals of the orders delivered today, less their refunds. */
  revenue: z.int(),
  /** The revenue of the same weekday last week, up to the same time of day. */
  lastWeekRevenue: z.int(),
  /** The totals of the open orders whose slot is today. */
  openTotal: z.int(),
});
export type Overview = z.output<typeof overview>;

const stockAlert = z.object({
  branchId: id,
  branchName: z.string(),
  /** Active products at or below their threshold, including `outCount`. */
  lowCount: z.int(),
  outCount: z.int(),
  /** The length of the expiring list, capped at `PAGE_SIZE`. */
  expiringCount: z.int(),
});
export type StockAlert = z.output<typeof stockAlert>;

/** The fields up to `isOpen` describe one branch, and the rest the store. */
const setupProgress = z.object({
  branchId: id,
  branchName: z.string(),
  offersCollection: z.boolean(),
  hasProductInStock: z.boolean(),
  hasZone: z.boolean(),
  hasSlot: z.boolean(),
  isOpen: z.boolean(),
  hasProduct: z.boolean(),
  hasPaymentMethod: z.boolean(),
  billingConfirmed: z.boolean(),
  hasOrder: z.boolean(),
});
export type SetupProgress = z.output<typeof setupProgress>;

export const dashboardApi = {
  getOverview: endpoint({
    summary: "Get today's orders and revenue, and the orders that need attention",
    method: 'GET',
    path: '/stores/:storeId/dashboard',
    access: STAFF,
    input: branchFilter,
    output: overview,
  }),
  listStockAlerts: endpoint({
    summary: 'Count the stock that is low, sold out or expiring, for each branch that has any',
    method: 'GET',
    path: '/stores/:storeId/dashboard/stock',
    access: STAFF,
    input: branchFilter,
    output: pageOf(stockAlert),
  }),
  getSetupProgress: endpoint({
    summary: 'Get which requirements for taking an order each branch meets, the most complete branch first',
    method: 'GET',
    path: '/stores/:storeId/dashboard/setup',
    access: STAFF,
    input: nothing,
    output: pageOf(setupProgress),
  }),
};
