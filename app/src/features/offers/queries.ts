import { offersApi } from '@grocer/core/offers/api';
import type { DiscountCode } from '@grocer/core/offers/discount-code';
import type { Offer } from '@grocer/core/offers/offer';
import { type Action, useAction } from '../../data/use-action';
import { type PagedQuery, usePagedQuery } from '../../data/use-paged-query';

type OffersEndpoint = (typeof offersApi)[keyof typeof offersApi];

export function useOffers(): PagedQuery<Offer> {
  return usePagedQuery(offersApi.list, {}, { refetchOn: ['pricing'] });
}

export function useDiscountCodes(): PagedQuery<DiscountCode> {
  return usePagedQuery(offersApi.listCodes, {}, { refetchOn: ['pricing', 'orders'] });
}

export function useOffersAction<E extends OffersEndpoint>(endpoint: E): Action<E> {
  return useAction(endpoint, ['pricing']);
}
