import { z } from 'zod';
import { categoryIcon } from '../catalog/category';
import { endpoint, nothing } from '../endpoint';
import { calendarDate, id, instant, text } from '../fields';
import { pageOf, pageQuery } from '../page';
import { positiveQuantity, quantity, signedQuantity } from '../quantity';
import { STAFF } from '../team/roles';
import { EXPIRY_STATUSES } from './expiry';
import { MOVE_REASONS } from './move-reasons';

const MAX_STOCK_LINES = 1000;
export const DEFAULT_EXPIRY_DAYS = 3;
// Low enough to refuse a barcode that a scanner typed into a quantity field.
const MAX_MOVE_QUANTITY = 1_000_000;
const TOO_LARGE_MESSAGE = 'That quantity is too large.';

const branchId = id.optional();
const note = text(200).optional();
const movedQuantity = positiveQuantity.max(MAX_MOVE_QUANTITY, TOO_LARGE_MESSAGE);
export const countedQuantity = quantity.max(MAX_MOVE_QUANTITY, TOO_LARGE_MESSAGE);
const stockLine = z.object({ productId: id, qty: movedQuantity });

export function createLinesSchema<Line extends z.ZodType>(line: Line): z.ZodArray<Line> {
  return z
    .array(line)
    .min(1, 'Add at least one product.')
    .max(MAX_STOCK_LINES, `Use at most ${MAX_STOCK_LINES} lines.`);
}

/** The net change to one product, and its stock afterwards. */
export const stockChange = z.object({ productId: id, delta: z.number(), stock: z.number() });
export type StockChange = z.output<typeof stockChange>;

const branchStock = z.object({
  branchId: id,
  stock: z.number(),
  /** Ordered and not yet picked: on the shelf, but excluded from `stock`. */
  unpicked: z.number(),
});
export type BranchStock = z.output<typeof branchStock>;

const stockMove = z.object({
  /** The position in the product's history at this branch, from "1". */
  id: z.string(),
  delta: z.number(),
  stockAfter: z.number(),
  reason: z.enum(MOVE_REASONS),
  note: z.string(),
  /** The value of waste at cost price. */
  cost: z.int().nullable(),
  orderId: id.nullable(),
  orderNumber: z.int().nullable(),
  userName: z.string().nullable(),
  at: instant,
});
export type StockMove = z.output<typeof stockMove>;

const expiringLot = z.object({
  id,
  productId: id,
  name: z.string(),
  unit: z.string(),
  sellByWeight: z.boolean(),
  shelf: z.string(),
  image: z.string().nullable(),
  categoryIcon: categoryIcon.nullable(),
  useBy: calendarDate,
  status: z.enum(EXPIRY_STATUSES),
  /** The estimated quantity that remains. */
  qty: z.number(),
});
export type ExpiringLot = z.output<typeof expiringLot>;

export const stockApi = {
  getLevel: endpoint({
    summary: "Get a product's stock at one branch, and how much is ordered and not yet picked",
    method: 'GET',
    path: '/stores/:storeId/products/:productId/stock',
    access: STAFF,
    input: z.object({ branchId }),
    output: branchStock,
  }),
  listMoves: endpoint({
    summary: "List a product's stock movements at one branch, newest first",
    method: 'GET',
    path: '/stores/:storeId/products/:productId/stock-moves',
    access: STAFF,
    input: pageQuery.extend({ branchId }),
    output: pageOf(stockMove),
  }),
  adjust: endpoint({
    summary: "Add to a product's stock or take from it. The result may be below zero",
    method: 'POST',
    path: '/stores/:storeId/products/:productId/stock-moves',
    access: STAFF,
    idempotent: true,
    input: z
      .object({
        branchId,
        delta: signedQuantity
          .min(-MAX_MOVE_QUANTITY, TOO_LARGE_MESSAGE)
          .max(MAX_MOVE_QUANTITY, TOO_LARGE_MESSAGE)
          .refine((delta) => delta !== 0, 'Enter a quantity other than 0.'),
        reason: z.enum(['restock', 'waste', 'correction'], 'Choose a reason.'),
        note,
      })
      .refine(({ delta, reason }) => reason !== (delta > 0 ? 'waste' : 'restock'), {
        path: ['reason'],
        error: 'Goods in adds stock, and waste removes it.',
      }),
    output: stockChange,
  }),
  receive: endpoint({
    summary: 'Record goods in, with optional use-by dates',
    method: 'POST',
    path: '/stores/:storeId/stock/receipts',
    access: STAFF,
    idempotent: true,
    input: z.object({
      branchId,
      note,
      items: createLinesSchema(stockLine.extend({ useBy: calendarDate.nullish() })),
    }),
    output: pageOf(stockChange),
  }),
  count: endpoint({
    summary: 'Record what is on the shelf. Stock becomes that, less what is ordered and not yet picked',
    method: 'POST',
    path: '/stores/:storeId/stock/counts',
    access: STAFF,
    idempotent: true,
    input: z.object({ branchId, note, items: createLinesSchema(stockLine.extend({ qty: countedQuantity })) }),
    output: pageOf(stockChange),
  }),
  recordWaste: endpoint({
    summary: 'Record waste, valued at cost price',
    method: 'POST',
    path: '/stores/:storeId/stock/waste',
    access: STAFF,
    idempotent: true,
    input: z.object({ branchId, note, items: createLinesSchema(stockLine) }),
    output: pageOf(stockChange),
  }),
  transfer: endpoint({
    summary: "Move stock, with its use-by dates, to another branch. Returns the source branch's changes",
    method: 'POST',
    path: '/stores/:storeId/stock/transfers',
    access: STAFF,
    idempotent: true,
    input: z
      .object({ branchId: id, toBranchId: id, items: createLinesSchema(stockLine) })
      .refine((input) => input.branchId !== input.toBranchId, {
        path: ['toBranchId'],
        error: 'Choose a different branch.',
      }),
    output: pageOf(stockChange),
  }),
  listExpiring: endpoint({
    summary: 'List stock that has expired or expires within `days`, earliest first',
    method: 'GET',
    path: '/stores/:storeId/stock/lots',
    access: STAFF,
    input: pageQuery.extend({
      branchId,
      days: z.coerce.number<number>().int().min(0).max(365).default(DEFAULT_EXPIRY_DAYS),
    }),
    output: pageOf(expiringLot),
  }),
  wasteLot: endpoint({
    summary: 'Record waste from the stock that has one use-by date',
    method: 'POST',
    path: '/stores/:storeId/stock/lots/:lotId/waste',
    access: STAFF,
    idempotent: true,
    input: z.object({ qty: movedQuantity }),
    output: stockChange,
  }),
  deleteLot: endpoint({
    summary: 'Record that no stock has this use-by date any more. Stock is unchanged',
    method: 'DELETE',
    path: '/stores/:storeId/stock/lots/:lotId',
    access: STAFF,
    input: nothing,
    output: nothing,
  }),
};
