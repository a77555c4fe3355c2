import type { Money } from '@grocer/core/money';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { requiredContext } from '../../required-context';
import { useCurrentDeliveryArea } from './DeliveryAreaProvider';
import { useDeferredCart } from './use-deferred-cart';
import { usePricedCart } from './use-priced-cart';

interface CartSummary {
  itemCount: number;
  /** Undefined until the cart can be priced. */
  subtotal: Money | undefined;
}

const [CartSummaryContext, useCartSummary] = requiredContext<CartSummary>('cart summary');
export { useCartSummary };

/** Prices the shopper's cart once, for the cart bar of every mounted screen. */
export function CartSummaryProvider({ children }: { children: ReactNode }): ReactElement {
  const itemCount = useDeferredCart().items.length;
  const subtotal = usePricedCart(useCurrentDeliveryArea()).data?.subtotal;
  const summary = useMemo(() => ({ itemCount, subtotal }), [itemCount, subtotal]);
  return <CartSummaryContext value={summary}>{children}</CartSummaryContext>;
}
