import { addressesApi } from '@grocer/core/addresses/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { searchPlaces, searchPlacesNearStore } from './search-places';

export const addresses: Feature = {
  routes: [
    route(addressesApi.search, searchPlaces),
    route(addressesApi.searchNearStore, searchPlacesNearStore),
    route(addressesApi.getMapStyleUrls, async ({ settings }) => settings.mapStyleUrls),
  ],
};
