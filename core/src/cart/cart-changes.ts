import { MAX_ORDER_LINES } from '../checkout/api';
import { Refusal } from '../refusal';
import type { CartItem } from './api';

/** A device's copy of the cart. */
export interface LocalCart {
  items: CartItem[];
  /** Edits that the server has not acknowledged, at most one per product. A `qty` of 0 is a removal. */
  pendingChanges: CartItem[];
}

/** Applies `changes` per product, so that edits from two devices merge instead of overwriting each other. */
export function applyCartChanges(items: readonly CartItem[], changes: readonly CartItem[]): CartItem[] {
  return mergeByProduct(items, changes).filter((item) => item.qty > 0);
}

export function recordCartChanges(cart: LocalCart, changes: readonly CartItem[]): LocalCart {
  return {
    items: applyCartChanges(cart.items, changes),
    pendingChanges: mergeByProduct(cart.pendingChanges, changes),
  };
}

/** Adopts `serverItems`, the response to `sentChanges`, and keeps the edits made while it was in flight. */
export function mergeServerCart(
  cart: LocalCart,
  serverItems: readonly CartItem[],
  sentChanges: readonly CartItem[],
): LocalCart {
  const pendingChanges = cart.pendingChanges.filter((change) => !sentChanges.includes(change));
  return { items: applyCartChanges(serverItems, pendingChanges), pendingChanges };
}

/** Refuses only growth, so that a cart that two devices overfilled together can still be reduced. */
export function checkCartSize(previousItems: readonly CartItem[], nextItems: readonly CartItem[]): void {
  if (nextItems.length > Math.max(MAX_ORDER_LINES, previousItems.length)) {
    throw new Refusal('limit_reached', `A cart holds at most ${MAX_ORDER_LINES} products.`);
  }
}

/** Merges field by field, so that a change of quantity keeps the item's preferences. */
function mergeByProduct(items: readonly CartItem[], overrides: readonly CartItem[]): CartItem[] {
  const itemsByProductId = new Map(items.map((item) => [item.productId, item]));
  for (const override of overrides) {
    itemsByProductId.set(override.productId, { ...itemsByProductId.get(override.productId), ...override });
  }
  return [...itemsByProductId.values()];
}
