import type { StockLevel } from '@grocer/core/live/messages';
import { applyStockLevels, type StockedProduct } from '@grocer/core/stock/apply-stock-levels';
import { createNanoEvents } from 'nanoevents';
import { useEffect, useSyncExternalStore } from 'react';
import { useLiveMessages } from '../../data/live';

// Held outside React, so that a row mounted by scrolling also sees the events that preceded it.
const levels = new Map<string, StockLevel>();
const events = createNanoEvents<{ change: () => void }>();

const getLevelKey = (branchId: string, productId: string): string => `${branchId}:${productId}`;
const subscribe = (onChange: () => void): (() => void) => events.on('change', onChange);

/** Records the socket's stock events for `useLiveStock`, for as long as a store is open. */
export function StockLevelListener(): null {
  useEffect(() => () => levels.clear(), []);
  useLiveMessages((message) => {
    if (!('table' in message && message.table === 'products' && message.new)) return;
    const level = message.new;
    const key = getLevelKey(level.branchId, level.id);
    if (level.stockVersion <= (levels.get(key)?.stockVersion ?? 0)) return;
    levels.set(key, level);
    events.emit('change');
  });
  return null;
}

/** Returns `product` with its current stock. A sale re-renders only the callers that it affects. */
export function useLiveStock<Item extends StockedProduct>(product: Item): Item {
  const getLevel = (productId: string): StockLevel | undefined =>
    levels.get(getLevelKey(product.branchId, productId));
  const productIds = [product.id, ...product.bundleItems.map((item) => item.productId)];
  useSyncExternalStore(subscribe, () => productIds.map((id) => getLevel(id)?.stockVersion).join());
  return applyStockLevels(product, getLevel);
}
