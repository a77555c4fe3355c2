import { z } from 'zod';
import { download, endpoint, nothing } from '../endpoint';
import { calendarDate, id, instant, requiredText } from '../fields';
import { MAX_IMAGE_BYTES } from '../images/api';
import { order } from '../orders/order';
import { positiveQuantity } from '../quantity';
import { MEMBERS, RIDERS, STAFF } from '../team/roles';

export const PROOF_PHOTO_RETENTION_DAYS = 90;
const MAX_LINES = 1000;

const reason = requiredText(200, 'Give a reason.');

const goodsOutcome = z.enum(['restocked', 'wasted']);
export type GoodsOutcome = z.output<typeof goodsOutcome>;

const proof = z.object({
  /** Sent only to the order's customer, while a delivery that needs a PIN is due. */
  pin: z.string().nullable(),
  photoTakenAt: instant.nullable(),
});
export type Proof = z.output<typeof proof>;

/** Goods that a customer refused. `id` is not the order item's, and `qty` is the quantity refused. */
const refusedItem = order.shape.items.element
  .pick({ id: true, name: true, qty: true, unit: true, sellByWeight: true, image: true, categoryIcon: true })
  .extend({ orderNumber: z.int(), reason: z.string(), refusedAt: instant });
export type RefusedItem = z.output<typeof refusedItem>;

const pendingReturns = z.object({ failedOrders: z.array(order), refusedItems: z.array(refusedItem) });
export type PendingReturns = z.output<typeof pendingReturns>;

export const doorstepApi = {
  getProof: endpoint({
    summary: "Get an order's delivery PIN and whether it has a photo, as far as the caller may see them",
    method: 'GET',
    path: '/stores/:storeId/orders/:orderId/proof',
    access: MEMBERS,
    input: nothing,
    output: proof,
  }),
  uploadPhoto: endpoint({
    summary: 'Save the proof photo of an order that is out, replacing any earlier one',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/proof/photo',
    access: RIDERS,
    expensive: true,
    multipart: true,
    maxBodyBytes: MAX_IMAGE_BYTES,
    input: z.object({ file: z.file('Take a photo.') }),
    output: nothing,
  }),
  getPhoto: endpoint({
    summary: "Get an order's proof photo. Only staff and the order's customer may",
    method: 'GET',
    path: '/stores/:storeId/orders/:orderId/proof/photo',
    access: MEMBERS,
    input: nothing,
    output: download,
  }),
  refuseItems: endpoint({
    summary: 'Take items that the customer refuses at the handover off the bill',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/refused-items',
    access: RIDERS,
    idempotent: true,
    input: z.object({
      lines: z
        .array(z.object({ itemId: id, qty: positiveQuantity }))
        .min(1, 'Choose at least one item.')
        .max(MAX_LINES)
        .refine(hasDistinctItems, 'List each item once.'),
      reason,
    }),
    output: order,
  }),
  failAttempt: endpoint({
    summary: 'Record a failed delivery. The order leaves its rider, and stays out until staff decide',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/failed-attempts',
    access: RIDERS,
    idempotent: true,
    input: z.object({ reason }),
    output: nothing,
  }),
  rebook: endpoint({
    summary: 'Move an order whose delivery failed to another slot, where it is ready to go out again',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/rebook',
    access: STAFF,
    idempotent: true,
    input: z.object({ slotId: id, slotDate: calendarDate }),
    output: order,
  }),
  returnOrder: endpoint({
    summary: 'Mark an order whose delivery failed as returned, and give back what was paid',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/return',
    access: STAFF,
    idempotent: true,
    input: z.object({
      /** One for each item whose `suppliedQty` is above 0. */
      lines: z
        .array(z.object({ itemId: id, outcome: goodsOutcome }))
        .max(MAX_LINES)
        .refine(hasDistinctItems, 'List each item once.'),
    }),
    output: order,
  }),
  listPendingReturns: endpoint({
    summary:
      'List the oldest 50 failed deliveries, and the oldest 50 refused items, that wait for a decision',
    method: 'GET',
    path: '/stores/:storeId/returns',
    access: STAFF,
    input: z.object({ branchId: id.optional() }),
    output: pendingReturns,
  }),
  resolveRefusedItem: endpoint({
    summary: 'Restock or waste an item that was refused',
    method: 'POST',
    path: '/stores/:storeId/refused-items/:refusedItemId/outcome',
    access: STAFF,
    idempotent: true,
    input: z.object({ outcome: goodsOutcome }),
    output: nothing,
  }),
};

function hasDistinctItems(lines: { itemId: string }[]): boolean {
  return new Set(lines.map(({ itemId }) => itemId)).size === lines.length;
}
