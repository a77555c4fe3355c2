import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from '../../data/current-store';
import { usePorts } from '../../ports/ports';
import { type CartStore, CartStoreContext, loadCartStore } from './cart-store';

interface CartProviderProps {
  /** Left out for the shopper's own cart. */
  name?: string;
  children: ReactNode;
}

/** The storage key has no user id, so a guest's cart survives sign-in. Sign-out clears the storage. */
export function CartProvider({ name = 'cart', children }: CartProviderProps): ReactElement | null {
  const { storage } = usePorts();
  const storeId = useStore().store.id;
  const [cartStore, setCartStore] = useState<CartStore>();

  useEffect(() => {
    void loadCartStore(storage, `${name}:${storeId}`).then(setCartStore);
  }, [storage, name, storeId]);

  return cartStore ? <CartStoreContext value={cartStore}>{children}</CartStoreContext> : null;
}
