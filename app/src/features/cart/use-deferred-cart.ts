import { startTransition, useEffect, useState } from 'react';
import { type CartState, useCartStore } from './cart-store';

/** The cart's state, updated in a transition so that the tapped stepper is painted before the totals render. */
export function useDeferredCart(): CartState {
  const cartStore = useCartStore();
  const [cart, setCart] = useState(cartStore.getState);

  useEffect(() => {
    // The cart can change between the first render and this effect.
    startTransition(() => setCart(cartStore.getState()));
    return cartStore.subscribe((nextCart, previousCart) => {
      const addedCount = nextCart.items.length - previousCart.items.length;
      // Otherwise a removed line would stay for a frame, and a repeated order would open an empty cart.
      if (addedCount < 0 || addedCount > 1) setCart(nextCart);
      else startTransition(() => setCart(nextCart));
    });
  }, [cartStore]);
  return cart;
}
