import type { QuoteContext } from '@grocer/core/checkout/quote-order';
import { offersApi } from '@grocer/core/offers/api';
import { rulesApi } from '@grocer/core/rules/api';
import { hasFirstOrderCondition } from '@grocer/core/rules/rule';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from '../../data/current-store';
import { useQuery } from '../../data/use-query';
import { requiredContext } from '../../required-context';
import { useRunningOffers } from '../offers/RunningOffersProvider';
import { useCart } from './cart-store';

interface CartPricing {
  /** Undefined until the offers and the rules have loaded, or failed to. */
  quoteContext: QuoteContext | undefined;
  /** Why the cart's discount code cannot be used now. */
  codeError: Error | undefined;
  isPhoneOrder: boolean | undefined;
}

interface CartPricingProviderProps {
  /** The cart is for a caller with no account, so the signed-in user's own orders do not count. */
  isPhoneOrder?: boolean;
  children: ReactNode;
}

const [CartPricingContext, useCartPricing] = requiredContext<CartPricing>('cart pricing');
export { useCartPricing };

/** Fetches what `quoteOrder` needs once, for every screen that shows the cart's total. */
export function CartPricingProvider({ isPhoneOrder, children }: CartPricingProviderProps): ReactElement {
  const isMember = useStore().userId !== null;
  const discountCode = useCart((cart) => cart.discountCode);
  const offers = useRunningOffers();
  const rulesQuery = useQuery(rulesApi.listActive, {}, { refetchOn: ['pricing'] });
  const rules = rulesQuery.data?.items ?? [];

  const codeArgs = isMember && discountCode ? { discountCode, isPhoneOrder } : null;
  const codeQuery = useQuery(offersApi.checkCode, codeArgs, { refetchOn: ['pricing'] });
  // The selector has the whole condition, so that most stores do not re-render this when the first item is added.
  const needsFacts = useCart((cart) => cart.items.length > 0 && rules.some(hasFirstOrderCondition));
  const factsArgs = isMember && !isPhoneOrder && needsFacts ? {} : null;
  const facts = useQuery(rulesApi.getCustomerFacts, factsArgs, { refetchOn: ['orders'] }).data ?? {};

  const isLoading = offers.isLoading || (!rulesQuery.data && !rulesQuery.error);
  const quoteContext = isLoading ? undefined : { offers: offers.index, rules, code: codeQuery.data, facts };
  return (
    <CartPricingContext value={{ quoteContext, codeError: codeQuery.error, isPhoneOrder }}>
      {children}
    </CartPricingContext>
  );
}
