import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Cache, State } from 'swr';

// For each endpoint, so that a long browse cannot push out the account or the orders.
const MAX_SAVED_ANSWERS = 30;

interface SavedAnswer {
  key: string;
  data: unknown;
  at: number;
}

export interface SavedCache extends Cache {
  /** Stops saving, so that a late answer cannot bring back what a sign-out wiped. */
  close: () => void;
}

/** An SWR cache that keeps one user's latest answers on the device, to show when there is no network. */
export async function openSavedCache(storage: AsyncStorage, userId: string): Promise<SavedCache> {
  const prefix = `cache:${userId}:`;
  const names = (await storage.getAllKeys()).filter((name) => name.startsWith(prefix));
  const saved = Object.values(await storage.getMany(names))
    .flatMap((json): SavedAnswer[] => (json ? [JSON.parse(json)] : []))
    .sort((a, b) => a.at - b.at);

  const states = new Map<string, State>(saved.map(({ key, data }) => [key, { data }]));
  const oldestFirst = new Set(states.keys());
  let open = true;

  async function save(key: string, data: unknown): Promise<void> {
    oldestFirst.delete(key);
    const siblings = [...oldestFirst.add(key)].filter(
      (other) => endpointPathIn(other) === endpointPathIn(key),
    );
    const surplus = siblings.slice(0, -MAX_SAVED_ANSWERS);
    for (const old of surplus) oldestFirst.delete(old);
    await storage.setItem(prefix + key, JSON.stringify({ key, data, at: Date.now() }));
    await storage.removeMany(surplus.map((old) => prefix + old));
  }

  return {
    keys: () => states.keys(),
    get: (key) => states.get(key),
    delete: (key) => states.delete(key),
    set(key, state) {
      states.set(key, state);
      const isAnswer = endpointPathIn(key) && state.data !== undefined && !state.isValidating;
      // A full disk costs only the offline copy.
      if (open && isAnswer) save(key, state.data).catch(() => undefined);
    },
    close() {
      open = false;
    },
  };
}

function endpointPathIn(key: string): string | undefined {
  return /"(\/[^"]*)"/.exec(key)?.[1];
}
