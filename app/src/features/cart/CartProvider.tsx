import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from '../../data/current-store';
import { usePorts } from '../../ports/ports';
import { type CartStore, CartStoreContext, loadCartStore } from './cart-store';

export function CartProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { storage } = usePorts();
  const storeId = useStore().store.id;
  const [cartStore, setCartStore] = useState<CartStore>();

  useEffect(() => {
    void loadCartStore(storage, storeId).then(setCartStore);
  }, [storage, storeId]);

  return cartStore ? <CartStoreContext value={cartStore}>{children}</CartStoreContext> : null;
}
