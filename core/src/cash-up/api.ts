import { z } from 'zod';
import { dateRange } from '../date-range';
import { endpoint, nothing } from '../endpoint';
import { id, instant, text } from '../fields';
import { money } from '../money';
import { pageOf, pageQuery } from '../page';
import { RIDERS, STAFF } from '../team/roles';

/** Only the latest collections are listed. Totals always cover all of them. */
export const MAX_LISTED_COLLECTIONS = 200;

/** The cash taken at one door. */
const cashCollection = z.object({
  orderId: id,
  orderNumber: z.int(),
  due: z.int(),
  amount: z.int(),
  /** `amount` differs from `due`, and the order still has money owed or to repay. */
  isUnsettled: z.boolean(),
  collectedAt: instant,
});
export type CashCollection = z.output<typeof cashCollection>;

/** `expected` is `float` plus `collected`. */
const cashTotals = z.object({ float: z.int(), collected: z.int(), expected: z.int() });
export type CashTotals = z.output<typeof cashTotals>;

/** The cash that a rider has received since their last cash-up. */
const riderCash = cashTotals.extend({ riderId: id, riderName: z.string(), isOnShift: z.boolean() });
export type RiderCash = z.output<typeof riderCash>;

const cashUp = cashTotals.extend({
  id,
  riderId: id,
  riderName: z.string(),
  counted: z.int(),
  /** `counted` less `expected`, so a shortage is negative. */
  difference: z.int(),
  note: z.string(),
  countedByName: z.string(),
  countedAt: instant,
});
export type CashUp = z.output<typeof cashUp>;

const collections = z.array(cashCollection);

const counterCash = z.object({
  takenIn: z.int(),
  paidOut: z.int(),
  entries: z.array(
    z.object({
      id,
      /** Null, like `orderNumber`, for cash that was paid into or out of a wallet. */
      orderId: id.nullable(),
      orderNumber: z.int().nullable(),
      /** Negative for cash that was paid out. */
      amount: z.int(),
      userName: z.string(),
      at: instant,
    }),
  ),
});
export type CounterCash = z.output<typeof counterCash>;

export const cashUpApi = {
  listRiderCash: endpoint({
    summary: 'List the riders, and anyone else who is on shift or holds cash, with the cash expected of each',
    method: 'GET',
    path: '/stores/:storeId/rider-cash',
    access: STAFF,
    input: nothing,
    output: pageOf(riderCash),
  }),
  getRiderCash: endpoint({
    summary: "Get a rider's float and uncounted collections. A rider may get only their own",
    method: 'GET',
    path: '/stores/:storeId/riders/:riderId/cash',
    access: RIDERS,
    input: nothing,
    output: riderCash.extend({ collections }),
  }),
  setFloat: endpoint({
    summary: 'Set the float that a rider holds until their next cash-up',
    method: 'PUT',
    path: '/stores/:storeId/riders/:riderId/float',
    access: STAFF,
    input: z.object({ float: money }),
    output: riderCash,
  }),
  create: endpoint({
    summary: "Record the count of a rider's cash, which takes back their float and collections",
    method: 'POST',
    path: '/stores/:storeId/riders/:riderId/cash-ups',
    access: STAFF,
    idempotent: true,
    input: z.object({
      counted: money,
      /** The amount that the caller was shown. The count is refused if it has changed since. */
      expected: money,
      note: text(300).default(''),
      shouldEndShift: z.boolean().default(true),
    }),
    output: cashUp,
  }),
  list: endpoint({
    summary: 'List cash-ups, newest first',
    method: 'GET',
    path: '/stores/:storeId/cash-ups',
    access: STAFF,
    input: pageQuery,
    output: pageOf(cashUp),
  }),
  get: endpoint({
    summary: 'Get a cash-up and the collections that it covered',
    method: 'GET',
    path: '/stores/:storeId/cash-ups/:cashUpId',
    access: STAFF,
    input: nothing,
    output: cashUp.extend({ collections }),
  }),
  getCounterCash: endpoint({
    summary: 'Get the cash that staff took in and paid out at a branch, with its latest entries',
    method: 'GET',
    path: '/stores/:storeId/branches/:branchId/counter-cash',
    access: STAFF,
    input: dateRange,
    output: counterCash,
  }),
};
