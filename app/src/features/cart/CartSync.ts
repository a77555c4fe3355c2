import { cartApi, MAX_CART_CHANGES } from '@grocer/core/cart/api';
import { mergeServerCart } from '@grocer/core/cart/cart-changes';
import { useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useConnection } from '../../data/connection';
import { useWhenStale } from '../../data/live';
import { useApi } from '../../data/use-api';
import { useCartStore } from './cart-store';
import { useDeferredCart } from './use-deferred-cart';

const DEBOUNCE_MS = 400;
const RETRY_INTERVAL_MS = 15_000;

/** Sends the device's pending changes to the account's cart, and adopts changes made on other devices. */
export function CartSync(): null {
  const call = useApi();
  const cartStore = useCartStore();
  const { pendingChanges } = useDeferredCart();
  const { online } = useConnection();
  const isMounted = useRef(false);
  // Requests run one at a time, so that an older response never replaces a newer one.
  const requestQueue = useRef(Promise.resolve());

  async function syncCart(): Promise<void> {
    const sentChanges = cartStore.getState().pendingChanges.slice(0, MAX_CART_CHANGES);
    const { items } =
      sentChanges.length > 0
        ? await call(cartApi.update, { items: sentChanges })
        : await call(cartApi.get, {});
    // A response that arrives after sign-out must not write the cart back to the cleared storage.
    if (isMounted.current) cartStore.setState((cart) => mergeServerCart(cart, items, sentChanges));
  }

  const scheduleSync = useDebouncedCallback(() => {
    // After a failure the changes stay pending, and the interval below sends them again.
    requestQueue.current = requestQueue.current.then(syncCart).catch(() => undefined);
  }, DEBOUNCE_MS);

  useWhenStale(['cart'], scheduleSync);

  useEffect(() => {
    isMounted.current = true;
    scheduleSync();
    scheduleSync.flush();
    return () => {
      isMounted.current = false;
    };
  }, [scheduleSync]);

  useEffect(() => {
    if (!online || pendingChanges.length === 0) return undefined;
    scheduleSync();
    const retryTimer = setInterval(scheduleSync, RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [online, pendingChanges, scheduleSync]);

  return null;
}
