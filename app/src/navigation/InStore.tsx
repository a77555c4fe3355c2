import { storesApi } from '@grocer/core/stores/api';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { type CurrentStore, MemberStoreContext, StoreContext } from '../data/current-store';
import { FormatContext, useFormatFor } from '../data/use-format';
import { useQuery } from '../data/use-query';
import { CartPricingProvider } from '../features/cart/CartPricingProvider';
import { CartProvider } from '../features/cart/CartProvider';
import { CartSummaryProvider } from '../features/cart/CartSummaryProvider';
import { DeliveryAreaProvider } from '../features/cart/DeliveryAreaProvider';
import { RunningOffersProvider } from '../features/offers/RunningOffersProvider';
import { BrandColorContext } from '../ui/theme';
import { Opening } from './Opening';

type StoreProps = CurrentStore & { children: ReactNode };

/** Loads the store, and gives everything beneath it the store's colour, currency and clock. */
export function InStore(props: Omit<StoreProps, 'store'>): ReactElement {
  const query = useQuery(storesApi.get, {}, { refetchOn: ['store'] });
  if (!query.data) return <Opening query={query} />;
  return (
    <MemberStoreContext value={query.data}>
      <StoreProvider {...props} store={query.data} />
    </MemberStoreContext>
  );
}

export function StoreProvider({ store, role, userId, children }: StoreProps): ReactElement {
  return (
    <StoreContext value={useMemo(() => ({ store, role, userId }), [store, role, userId])}>
      <FormatContext value={useFormatFor(store)}>
        <BrandColorContext value={store.primaryColor}>
          <RunningOffersProvider>
            <CartProvider>
              <CartPricingProvider>
                <DeliveryAreaProvider>
                  <CartSummaryProvider>{children}</CartSummaryProvider>
                </DeliveryAreaProvider>
              </CartPricingProvider>
            </CartProvider>
          </RunningOffersProvider>
        </BrandColorContext>
      </FormatContext>
    </StoreContext>
  );
}
