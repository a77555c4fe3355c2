import { addressesApi, type PlaceMatches } from '@grocer/core/addresses/api';
import { deliveryApi, type Zone } from '@grocer/core/delivery/api';
import { use } from 'react';
import { StoreContext, StoreIdContext } from '../../data/current-store';
import { type Query, useQuery } from '../../data/use-query';

/** Searches near the open store's branches, or anywhere if no store is open. */
export function usePlaceSearch(text: string): Query<PlaceMatches> {
  const endpoint = use(StoreIdContext) ? addressesApi.searchNearStore : addressesApi.search;
  return useQuery(endpoint, { q: text }, { keepPrevious: true });
}

/** The open store's zones, or undefined while they load or if the user is not a member of one. */
export function useStoreZones(): Zone[] | undefined {
  const args = use(StoreContext)?.userId ? {} : null;
  return useQuery(deliveryApi.listZones, args, { refetchOn: ['delivery'] }).data?.items;
}
