import type { addressesApi, PlaceMatches } from '@grocer/core/addresses/api';
import type { Place } from '@grocer/core/addresses/point';
import type { Input } from '@grocer/core/endpoint';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext, UserContext } from '../../context';
import { listBranches } from '../stores/branches';

type PlaceQuery = Input<typeof addressesApi.search>;

const SEARCHES_PER_USER: RateLimit = { name: 'place-searches', tries: 60, perMinutes: 1 };
const MAX_RESULTS = 5;
const UNAVAILABLE: PlaceMatches = { items: [], searchAvailable: false };

export function searchPlaces(ctx: UserContext, { q }: PlaceQuery): Promise<PlaceMatches> {
  return queryGeocoder(ctx, q, []);
}

export async function searchPlacesNearStore(ctx: MemberContext, { q }: PlaceQuery): Promise<PlaceMatches> {
  return queryGeocoder(ctx, q, await listBranches(ctx.db, ctx.store.id));
}

async function queryGeocoder(ctx: UserContext, text: string, branches: Place[]): Promise<PlaceMatches> {
  if (!ctx.geocoder) return UNAVAILABLE;
  await spendTry(ctx, SEARCHES_PER_USER, ctx.userId);
  try {
    const places = await ctx.geocoder.search(text, branches);
    return { items: removeDuplicateAddresses(places).slice(0, MAX_RESULTS), searchAvailable: true };
  } catch (error) {
    ctx.log.warn({ err: error }, 'Geocoder request failed');
    return UNAVAILABLE;
  }
}

function removeDuplicateAddresses(places: Place[]): Place[] {
  return places.filter((place) => place === places.find(({ address }) => address === place.address));
}
