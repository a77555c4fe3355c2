import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { text } from '../fields';
import { place } from './point';

export const MIN_SEARCH_LENGTH = 3;
export const MAX_ADDRESS_LENGTH = 300;

const placeQuery = z.object({
  q: text(MAX_ADDRESS_LENGTH).min(MIN_SEARCH_LENGTH, `Type at least ${MIN_SEARCH_LENGTH} characters.`),
});

const placeMatches = z.object({
  items: z.array(place),
  /** False when no geocoder is configured or the geocoder failed. */
  searchAvailable: z.boolean(),
});
export type PlaceMatches = z.output<typeof placeMatches>;

const mapStyleUrls = z.object({ light: z.string(), dark: z.string() });
export type MapStyleUrls = z.output<typeof mapStyleUrls>;

export const addressesApi = {
  search: endpoint({
    summary: 'Search for an address',
    method: 'GET',
    path: '/places',
    access: 'user',
    input: placeQuery,
    output: placeMatches,
  }),
  searchNearStore: endpoint({
    summary: "Search for an address, favouring those near the store's branches",
    method: 'GET',
    path: '/stores/:storeId/places',
    access: 'public',
    input: placeQuery,
    output: placeMatches,
  }),
  getMapStyleUrls: endpoint({
    summary: 'Get the URLs of the light and dark MapLibre styles',
    method: 'GET',
    path: '/map-styles',
    access: 'public',
    input: nothing,
    output: mapStyleUrls,
  }),
};
