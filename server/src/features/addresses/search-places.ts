import type { addressesApi, PlaceMatches } from '@grocer/core/addresses/api';
import type { Place } from '@grocer/core/addresses/point';
import type { Input } from '@grocer/core/endpoint';
import { uniqBy } from 'es-toolkit';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { PublicContext, UserContext } from '../../context';
import { loadStoreBranches } from '../stores/load-store';

type PlaceQuery = Input<typeof addressesApi.search>;

const SEARCHES_PER_CALLER: RateLimit = { name: 'place-searches', tries: 60, perMinutes: 1 };
const MAX_RESULTS = 5;
const UNAVAILABLE: PlaceMatches = { items: [], searchAvailable: false };

export function searchPlaces(ctx: UserContext, { q }: PlaceQuery): Promise<PlaceMatches> {
  return queryGeocoder(ctx, ctx.userId, q, []);
}

export async function searchPlacesNearStore(
  ctx: PublicContext,
  { storeId, q }: Input<typeof addressesApi.searchNearStore>,
): Promise<PlaceMatches> {
  const branches = await loadStoreBranches(ctx.db, storeId);
  return queryGeocoder(ctx, `${storeId} ${ctx.clientAddress}`, q, branches);
}

async function queryGeocoder(
  ctx: PublicContext,
  callerKey: string,
  text: string,
  branches: Place[],
): Promise<PlaceMatches> {
  if (!ctx.geocoder) return UNAVAILABLE;
  await spendTry(ctx, SEARCHES_PER_CALLER, callerKey);
  try {
    const places = await ctx.geocoder.search(text, branches);
    return { items: uniqBy(places, ({ address }) => address).slice(0, MAX_RESULTS), searchAvailable: true };
  } catch (error) {
    ctx.log.warn({ err: error }, 'Geocoder request failed');
    return UNAVAILABLE;
  }
}
