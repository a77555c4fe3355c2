import type { CartItem } from '@grocer/core/cart/api';
import { checkCartSize, type LocalCart, recordCartChanges } from '@grocer/core/cart/cart-changes';
import type { Quantity } from '@grocer/core/quantity';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';
import { requiredContext } from '../../required-context';

/** A null value marks a product that is no longer on sale. */
export type ProductsById = Record<string, ShopProduct | null | undefined>;

export interface CartState extends LocalCart {
  /** The last known details of each item's product, so that the cart can be priced offline. */
  products: ProductsById;
  /** The `Idempotency-Key` of this cart's order. It is persisted, so that a retry after a restart reuses it. */
  checkoutKey: string;
  discountCode: string | undefined;
  /** Also caches `products`. Throws a `Refusal` if the cart would exceed its size limit. */
  applyChanges: (changes: readonly CartItem[], products?: ProductsById) => void;
  cacheProducts: (products: ProductsById) => void;
  renewCheckoutKey: () => void;
  setDiscountCode: (discountCode: string | undefined) => void;
}

export type CartStore = StoreApi<CartState>;

export const [CartStoreContext, useCartStore] = requiredContext<CartStore>('cart store');

export async function loadCartStore(storage: AsyncStorage, storageKey: string): Promise<CartStore> {
  const cartStore = createStore<CartState>()(
    persist(
      (set, get) => ({
        items: [],
        pendingChanges: [],
        products: {},
        checkoutKey: nanoid(),
        discountCode: undefined,
        applyChanges(changes, products) {
          const nextCart = recordCartChanges(get(), changes);
          checkCartSize(get().items, nextCart.items);
          set({
            ...nextCart,
            products: pickItemProducts({ ...get().products, ...products }, nextCart.items),
          });
        },
        cacheProducts(products) {
          const nextProducts = pickItemProducts({ ...get().products, ...products }, get().items);
          // Every `set` writes the whole cart to storage.
          if (!shallow(nextProducts, get().products)) set({ products: nextProducts });
        },
        renewCheckoutKey: () => set({ checkoutKey: nanoid() }),
        setDiscountCode: (discountCode) => set({ discountCode }),
      }),
      { name: storageKey, storage: createJSONStorage(() => storage), skipHydration: true },
    ),
  );
  await cartStore.persist.rehydrate();
  return cartStore;
}

/** Re-renders the caller only when the selected value changes. */
export function useCart<Selected>(selector: (cart: CartState) => Selected): Selected {
  return useStore(useCartStore(), selector);
}

export function useCartItemCount(): number {
  return useCart((cart) => cart.items.length);
}

export function getCartQuantity(cart: LocalCart, productId: string): Quantity {
  return cart.items.find((item) => item.productId === productId)?.qty ?? 0;
}

function pickItemProducts(products: ProductsById, items: CartItem[]): ProductsById {
  return Object.fromEntries(items.map(({ productId }) => [productId, products[productId]]));
}
