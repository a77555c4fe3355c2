import { setImmediate } from 'node:timers/promises';
import { MINUTE } from '@grocer/core/clock';
import { Mutex } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Services } from '../../context';
import type { Db } from '../../db/connect';
import { countRecentOrdersByProduct, readCatalogState, readSynonyms } from './read-catalog';
import { readProductBatches } from './read-products';
import { SearchIndex } from './search-index';

interface IndexState {
  index: SearchIndex;
  /** Every write visible in this database snapshot is in the index. Null before the first load. */
  snapshot: string | null;
  salesExpireAt: number;
}

interface CachedIndex extends IndexState {
  mutex: Mutex;
  callCount: number;
  servedCallCount: number;
}

/** In the unit of `SearchIndex.size`: about 100 MB with full result caches, or 200,000 products. */
const MAX_CACHE_SIZE = 450_000;
/** The fixed memory of a small index, in the same unit. */
const INDEX_OVERHEAD = 150;
const SALES_TTL_MS = 10 * MINUTE;

const indexCache = new LRUCache<string, CachedIndex>({
  maxSize: MAX_CACHE_SIZE,
  // The cap keeps one very large store from evicting all others, or being rejected itself.
  sizeCalculation: ({ index }) => Math.min(index.size + INDEX_OVERHEAD, MAX_CACHE_SIZE / 2),
});

/** The store's index, including every write committed before this call, by any server. */
export async function loadSearchIndex(services: Services, storeId: string): Promise<SearchIndex> {
  const cached = getOrCreateCachedIndex(storeId);
  const callNumber = ++cached.callCount;
  await cached.mutex.acquire();
  try {
    // One refresh serves every call that was already waiting when it started.
    if (callNumber > cached.servedCallCount) {
      const { callCount } = cached;
      await refreshIndex(services, storeId, cached);
      cached.servedCallCount = callCount;
    }
  } finally {
    cached.mutex.release();
  }
  return cached.index;
}

/** Updates the store's index in the background, so that its next search need not wait for a bulk change. */
export function preloadSearchIndex(services: Services, storeId: string): void {
  loadSearchIndex(services, storeId).catch((err: unknown) =>
    services.log.warn({ err }, 'Could not preload a search index'),
  );
}

async function refreshIndex({ db, clock }: Services, storeId: string, cached: CachedIndex): Promise<void> {
  if (cached.index.needsRebuild) Object.assign(cached, createEmptyState());
  await applyCatalogChanges(db, storeId, cached);
  const now = clock.now().getTime();
  if (now < cached.salesExpireAt) return;
  cached.index.setOrderCounts(await countRecentOrdersByProduct(db, storeId));
  cached.salesExpireAt = now + SALES_TTL_MS;
}

function getOrCreateCachedIndex(storeId: string): CachedIndex {
  const cached = indexCache.get(storeId) ?? {
    ...createEmptyState(),
    mutex: new Mutex(),
    callCount: 0,
    servedCallCount: 0,
  };
  indexCache.set(storeId, cached);
  return cached;
}

function createEmptyState(): IndexState {
  return { index: new SearchIndex(), snapshot: null, salesExpireAt: 0 };
}

async function applyCatalogChanges(db: Db, storeId: string, cached: CachedIndex): Promise<void> {
  const { snapshot, hasChanges } = await readCatalogState(db, storeId, cached.snapshot);
  if (cached.snapshot !== null && !hasChanges) return;

  for await (const batch of readProductBatches(db, storeId, cached.snapshot)) {
    for (const product of batch) {
      if (product.archived) cached.index.removeProduct(product.id);
      else cached.index.setProduct(product);
    }
    // The next batch may already have arrived, so this yields to other requests.
    await setImmediate();
  }
  cached.index.setSynonyms(await readSynonyms(db, storeId));
  cached.snapshot = snapshot;
  // The cache measures an entry only on insertion.
  indexCache.delete(storeId);
  indexCache.set(storeId, cached);
}
