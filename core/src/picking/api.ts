import { z } from 'zod';
import { product, productQuantity } from '../catalog/product';
import { download, endpoint, nothing } from '../endpoint';
import { id } from '../fields';
import { order } from '../orders/order';
import { pageOf } from '../page';
import { quantity } from '../quantity';
import { MEMBERS, OWNERS, STAFF } from '../team/roles';
import { scaleLabelLayout } from './scale-label';
import { MAX_WALK_ORDERS, walk } from './walk';

export const MAX_QUEUE_ORDERS = 100;
export const MAX_BAG_COUNT = 99;
const MAX_PICKED_QUANTITY = 20_000;

const queuedOrder = order
  .pick({
    id: true,
    number: true,
    branchId: true,
    contactName: true,
    slotId: true,
    slotDate: true,
    slotStart: true,
    slotEnd: true,
    pickerId: true,
    pickerName: true,
    crateNumber: true,
  })
  .extend({ itemCount: z.int(), pickedCount: z.int() });
export type QueuedOrder = z.output<typeof queuedOrder>;

export const pickingApi = {
  listQueue: endpoint({
    summary: `List the next ${MAX_QUEUE_ORDERS} orders to pick, by slot`,
    method: 'GET',
    path: '/stores/:storeId/picking/queue',
    access: STAFF,
    input: z.object({ branchId: id.optional() }),
    output: pageOf(queuedOrder),
  }),
  getWalk: endpoint({
    summary: 'Get the orders that the caller is picking, and their products in shelf order',
    method: 'GET',
    path: '/stores/:storeId/picking/walk',
    access: STAFF,
    input: nothing,
    output: walk,
  }),
  claim: endpoint({
    summary: "Add orders to the caller's walk, accepting those that are new. Claims all of them or none",
    method: 'POST',
    path: '/stores/:storeId/picking/claims',
    access: STAFF,
    input: z.object({
      orderIds: z
        .array(id)
        .min(1, 'Choose an order.')
        .max(MAX_WALK_ORDERS, `Choose at most ${MAX_WALK_ORDERS} orders.`),
      /** Also claims orders that another picker has. What they picked stays picked. */
      takeOver: z.boolean().optional(),
    }),
    output: pageOf(order),
  }),
  release: endpoint({
    summary: "Take an order out of its picker's walk. What was picked stays picked",
    method: 'DELETE',
    path: '/stores/:storeId/orders/:orderId/claim',
    access: STAFF,
    input: nothing,
    output: order,
  }),
  pick: endpoint({
    summary: 'Record or correct the quantity found or weighed. The first pick claims the order',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/items/:itemId/pick',
    access: STAFF,
    idempotent: true,
    input: z.object({
      qty: quantity.max(MAX_PICKED_QUANTITY, 'That quantity is too large.'),
      /**
       * The products that ran out: the item's own, or components of a bundle. Defaults to all of them when a
       * count is below the quantity ordered, or a weight is 0.
       */
      missingProductIds: z.array(id).min(1, 'Choose what ran out.').max(50).optional(),
      /** Also writes off the remaining stock of the products that ran out. */
      markSoldOut: z.boolean().optional(),
    }),
    output: order,
  }),
  undoPick: endpoint({
    summary: 'Return an item to the list of those still to pick',
    method: 'DELETE',
    path: '/stores/:storeId/orders/:orderId/items/:itemId/pick',
    access: STAFF,
    idempotent: true,
    input: nothing,
    output: order,
  }),
  suggestSubstitutes: endpoint({
    summary: 'Suggest products that are in stock, alike in kind and near in price',
    method: 'GET',
    path: '/stores/:storeId/orders/:orderId/items/:itemId/suggestions',
    access: STAFF,
    input: nothing,
    output: pageOf(product),
  }),
  addSubstitute: endpoint({
    summary: 'Add a substitute for an item that was picked short',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/items/:itemId/substitute',
    access: STAFF,
    idempotent: true,
    input: productQuantity.extend({
      /** Whether a smaller `qty` replaces the whole shortage, as one large pack does two small ones. */
      replacesAll: z.boolean().optional(),
      /** Required if the substitute has an allergen that the item does not have. */
      acceptNewAllergens: z.boolean().optional(),
    }),
    output: order,
  }),
  removeSubstitute: endpoint({
    summary: 'Remove a substitute while the order is being picked',
    method: 'DELETE',
    path: '/stores/:storeId/orders/:orderId/substitutes/:substituteId',
    access: STAFF,
    idempotent: true,
    input: nothing,
    output: order,
  }),
  declineSubstitute: endpoint({
    summary: 'Decline a substitute, as the customer or on their behalf, until the order leaves the shop',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/substitutes/:substituteId/decline',
    access: MEMBERS,
    idempotent: true,
    input: nothing,
    output: order,
  }),
  pack: endpoint({
    summary: 'Finish picking with a bag count, or correct the bag count of a packed order',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/pack',
    access: STAFF,
    idempotent: true,
    input: z.object({
      bagCount: z
        .int('Enter the number of bags.')
        .min(1, 'Enter at least 1.')
        .max(MAX_BAG_COUNT, `Enter at most ${MAX_BAG_COUNT}.`),
    }),
    output: order,
  }),
  printPackingSlip: endpoint({
    summary: "Get an order's packing slip as a printable page",
    method: 'GET',
    path: '/stores/:storeId/orders/:orderId/packing-slip',
    access: STAFF,
    input: nothing,
    output: download,
  }),
  getScaleLabelLayout: endpoint({
    summary: "Get the layout of the barcodes that the store's scales print",
    method: 'GET',
    path: '/stores/:storeId/scale-label-layout',
    access: STAFF,
    input: nothing,
    output: scaleLabelLayout,
  }),
  setScaleLabelLayout: endpoint({
    summary: "Set the layout of the barcodes that the store's scales print",
    method: 'PUT',
    path: '/stores/:storeId/scale-label-layout',
    access: OWNERS,
    input: scaleLabelLayout,
    output: scaleLabelLayout,
  }),
};
