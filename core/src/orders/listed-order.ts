import { z } from 'zod';
import { listItemsToUnpack } from '../picking/substitutes';
import { countPickedItems } from '../picking/walk';
import { type Order, order, orderSummary } from './order';
import { getOrderedItems } from './supply';

const MAX_THUMBNAILS = 8;

const orderItem = order.shape.items.element;

/** An order as lists carry it. A page of full orders would be five times as large. */
export const listedOrder = orderSummary.extend({
  ...order.pick({
    paymentLabel: true,
    contactName: true,
    address: true,
    riderName: true,
    crateNumber: true,
    bagCount: true,
    failedAttemptReason: true,
    cancelReason: true,
  }).shape,
  /** As ordered, without substitutes. Empty with `omit=items`. */
  items: z.array(orderItem.pick({ id: true, productId: true, qty: true })),
  itemCount: z.int(),
  pickedCount: z.int(),
  hasItemsToUnpack: z.boolean(),
  /** Of the first items. Empty unless the caller placed the order. */
  thumbnails: z.array(orderItem.pick({ id: true, image: true, categoryIcon: true })),
});
export type ListedOrder = z.output<typeof listedOrder>;

export function isListedOrder(candidate: Order | ListedOrder): candidate is ListedOrder {
  return 'thumbnails' in candidate;
}

export function toListedOrder(fullOrder: Order): ListedOrder {
  return listedOrder.parse({
    ...fullOrder,
    items: getOrderedItems(fullOrder.items),
    ...countPickedItems(fullOrder.items),
    hasItemsToUnpack: listItemsToUnpack(fullOrder).length > 0,
    thumbnails: fullOrder.items.slice(0, MAX_THUMBNAILS),
  } satisfies ListedOrder);
}
