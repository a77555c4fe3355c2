import { ordersApi } from '@grocer/core/orders/api';
import type { OrderSummary } from '@grocer/core/orders/order';
import { getOrderedItems } from '@grocer/core/orders/supply';
import { sumByProduct } from '@grocer/core/stock/demand';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useApi } from '../../data/use-api';
import { useGo } from '../../navigation/use-go';
import { Button, type ButtonProps } from '../../ui/Button';
import { getCartQuantity, useCartStore } from '../cart/cart-store';

/** Adds an order's items to the cart, which then reports any that are short or no longer sold. */
export function OrderAgainButton({
  order,
  kind,
}: { order: OrderSummary } & Pick<ButtonProps, 'kind'>): ReactElement {
  const call = useApi();
  const go = useGo();
  const cartStore = useCartStore();

  async function addItemsToCart(): Promise<void> {
    const { items } = await call(ordersApi.get, { orderId: order.id });
    const cart = cartStore.getState();
    const orderedItems = getOrderedItems(items);
    // A product that was added to the order later can have several lines.
    const orderedQuantities = sumByProduct(orderedItems);
    // The larger quantity wins instead of the sum, so that a second tap changes nothing.
    cart.applyChanges(
      orderedItems.map(({ productId, name }) => ({
        productId,
        name,
        qty: Math.max(orderedQuantities.get(productId) ?? 0, getCartQuantity(cart, productId)),
      })),
    );
    go.toTab('Cart');
  }
  return <Button label="Order again" icon={Repeat} kind={kind} writes onPress={addItemsToCart} />;
}
