import type { Quantity } from '@grocer/core/quantity';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import { describeShortage } from '@grocer/core/stock/shortages';
import { showNotice } from '../../data/toast';
import { useTask } from '../../ui/use-task';
import { getCartQuantity, useCart, useCartStore } from './cart-store';

/** One product's quantity in the cart. An increase is capped at `product.stock`, with a notice. */
export function useCartQuantity(product: ShopProduct): [Quantity, (quantity: Quantity) => void] {
  const cartStore = useCartStore();
  const quantity = useCart((cart) => getCartQuantity(cart, product.id));

  const [setQuantity] = useTask((requestedQuantity: Quantity) => {
    const { applyChanges } = cartStore.getState();
    const qty = Math.min(requestedQuantity, Math.max(quantity, product.stock));
    if (qty < requestedQuantity)
      showNotice(describeShortage({ line: product, left: Math.max(0, product.stock) }));
    applyChanges([{ productId: product.id, name: product.name, qty }], { [product.id]: product });
  });
  return [quantity, setQuantity];
}
