import { MINUTE } from '@grocer/core/clock';
import { offersApi } from '@grocer/core/offers/api';
import {
  getProductOffers,
  indexOffers,
  type OfferIndex,
  type ProductOffers,
} from '@grocer/core/offers/offer-index';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useStore } from '../../data/current-store';
import { markStale } from '../../data/live';
import { useFormat } from '../../data/use-format';
import { useQuery } from '../../data/use-query';
import { requiredContext } from '../../required-context';

interface RunningOffers {
  index: OfferIndex;
  hasOffers: boolean;
  acceptsCodes: boolean;
  isLoading: boolean;
}

const [RunningOffersContext, useRunningOffers] = requiredContext<RunningOffers>('running offers');
export { useRunningOffers };

/** Fetches and indexes today's offers once, for every product card and the cart. */
export function RunningOffersProvider({ children }: { children: ReactNode }): ReactElement {
  const { data, error } = useQuery(offersApi.listRunning, {}, { refetchOn: ['pricing'] });
  const isLoading = !data && !error;
  const runningOffers = useMemo(() => {
    const { offers = [], acceptsCodes = false } = data ?? {};
    return { index: indexOffers(offers), hasOffers: offers.length > 0, acceptsCodes, isLoading };
  }, [data, isLoading]);
  usePricingRefresh();
  return <RunningOffersContext value={runningOffers}>{children}</RunningOffersContext>;
}

export function useProductOffers(product: ShopProduct): ProductOffers {
  return getProductOffers(useRunningOffers().index, { ...product, productId: product.id });
}

/** Covers the changes that no live event reports: a new day, and any change for a guest, who has no socket. */
function usePricingRefresh(): void {
  const { today } = useFormat();
  const isGuest = useStore().userId === null;
  useEffect(() => {
    let previousDate = today();
    const timer = setInterval(() => {
      if (isGuest || today() !== previousDate) markStale('pricing');
      previousDate = today();
    }, MINUTE);
    return () => clearInterval(timer);
  }, [today, isGuest]);
}
