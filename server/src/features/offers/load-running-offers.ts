import type { Offer } from '@grocer/core/offers/offer';
import { indexOffers, type OfferIndex } from '@grocer/core/offers/offer-index';
import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { getStoreDate } from '../../calendar';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { offers } from '../../db/tables/offers';
import { isRunning } from './period-filters';

interface RunningOffers {
  items: Offer[];
  index: OfferIndex;
}

const MAX_CACHED_IDS = 100_000;

const offerCache = new LRUCache<string, RunningOffers & { version: string }>({
  maxSize: MAX_CACHED_IDS,
  sizeCalculation: ({ items, index }) => 1 + items.length + index.byProductId.size,
});

/** Runs a query only when the store's `pricingRevision` or its date has changed since the last call. */
export async function loadRunningOffers(
  db: Db,
  ctx: Pick<MemberContext, 'store' | 'clock'>,
): Promise<RunningOffers> {
  const { store } = ctx;
  const today = getStoreDate(ctx);
  const version = `${store.pricingRevision} ${today}`;
  const cached = offerCache.get(store.id);
  if (cached?.version === version) return cached;

  const items = await db
    .select()
    .from(offers)
    .where(and(eq(offers.storeId, store.id), isRunning(offers, today)));
  const loaded = { version, items, index: indexOffers(items) };
  offerCache.set(store.id, loaded);
  return loaded;
}
