import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Cache, State } from 'swr';

// Per endpoint, so that browsing many products cannot evict the account or the orders.
const MAX_ENTRIES_PER_ENDPOINT = 30;
// A list is rewritten whole on every change, and Android cannot read a row larger than 2 MB.
const MAX_PAGES_PER_ENTRY = 4;
// Increment it when a response gains a required field. Screens would otherwise render older entries that lack it.
const CACHE_VERSION = 3;

interface CacheEntry {
  version: number;
  key: string;
  data: unknown;
  savedAt: number;
}

export interface SavedCache extends Cache {
  /** Stops persisting, so that a late response cannot restore data that sign-out deleted. */
  close: () => void;
}

/** An SWR cache that persists one user's latest responses on the device, for use offline. */
export async function openSavedCache(storage: AsyncStorage, userId: string): Promise<SavedCache> {
  const prefix = `cache:${userId}:`;
  const storageKeys = (await storage.getAllKeys()).filter((storageKey) => storageKey.startsWith(prefix));
  const entries = Object.values(await storage.getMany(storageKeys))
    .flatMap((json): CacheEntry[] => (json ? [JSON.parse(json)] : []))
    .sort((a, b) => a.savedAt - b.savedAt);

  const usableEntries = entries.filter(({ version }) => version === CACHE_VERSION);
  const states = new Map<string, State>(usableEntries.map(({ key, data }) => [key, { data }]));
  const keysOldestFirst = new Set(entries.map(({ key }) => key));
  // SWR keeps the same object when a refetch returns equal data, so that need not be written again.
  const writtenData = new Map<string, unknown>();
  let isOpen = true;

  async function saveEntry(key: string, data: unknown): Promise<void> {
    keysOldestFirst.delete(key);
    keysOldestFirst.add(key);
    if (writtenData.get(key) === data) return;
    writtenData.set(key, data);
    const evictedKeys = [...keysOldestFirst]
      .filter((otherKey) => getEndpointPath(otherKey) === getEndpointPath(key))
      .slice(0, -MAX_ENTRIES_PER_ENDPOINT);
    for (const evictedKey of evictedKeys) {
      keysOldestFirst.delete(evictedKey);
      writtenData.delete(evictedKey);
    }

    // A response is always an object, so an array holds the pages of a paged query.
    const persistedData = Array.isArray(data) ? data.slice(0, MAX_PAGES_PER_ENTRY) : data;
    const entry: CacheEntry = { version: CACHE_VERSION, key, data: persistedData, savedAt: Date.now() };
    await storage.setItem(prefix + key, JSON.stringify(entry));
    if (evictedKeys.length > 0)
      await storage.removeMany(evictedKeys.map((evictedKey) => prefix + evictedKey));
  }

  return {
    keys: () => states.keys(),
    get: (key) => states.get(key),
    delete: (key) => states.delete(key),
    set(key, state) {
      states.set(key, state);
      const isResponse = getEndpointPath(key) && state.data !== undefined && !state.isValidating;
      // If storage is full, only the offline copy is lost.
      if (isOpen && isResponse) saveEntry(key, state.data).catch(() => undefined);
    },
    close() {
      isOpen = false;
    },
  };
}

function getEndpointPath(key: string): string | undefined {
  return /"(\/[^"]*)"/.exec(key)?.[1];
}
