import { canAddItems } from '@grocer/core/amendments/amendment-rules';
import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { useCartItemCount } from '../cart/cart-store';

/** For a customer who approved a larger card hold, and left before adding the items in their cart. */
export function UnfinishedAdditionBanner({ order }: { order: Order }): ReactElement | null {
  const hasCartItems = useCartItemCount() > 0;
  const isUnfinished = hasCartItems && order.held > order.maxTotal && canAddItems(order, 'customer');
  if (!isUnfinished) return null;
  return (
    <Banner
      title="Your extra items aren't on this order yet"
      detail="Your card is approved. Choose Add items to finish."
    />
  );
}
