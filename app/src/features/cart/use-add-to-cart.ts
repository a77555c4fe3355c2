import type { CartItem } from '@grocer/core/cart/api';
import { MAX_ITEM_QUANTITY } from '@grocer/core/catalog/product';
import { addQuantities, type Quantity } from '@grocer/core/quantity';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import { getCartQuantity, useCartStore } from './cart-store';

export interface CartAddition {
  product: ShopProduct;
  qty: Quantity;
}

/** Adds to the quantities in the cart, which then reports any shortage. Throws a `Refusal` if the cart is full. */
export function useAddToCart(): (additions: CartAddition[]) => void {
  const cartStore = useCartStore();

  return (additions) => {
    const cart = cartStore.getState();
    const changesByProductId = new Map<string, CartItem>();
    for (const { product, qty: addedQty } of additions) {
      const currentQty = changesByProductId.get(product.id)?.qty ?? getCartQuantity(cart, product.id);
      const qty = Math.min(addQuantities(currentQty, addedQty), MAX_ITEM_QUANTITY);
      changesByProductId.set(product.id, { productId: product.id, name: product.name, qty });
    }

    cart.applyChanges(
      [...changesByProductId.values()],
      Object.fromEntries(additions.map(({ product }) => [product.id, product])),
    );
  };
}
