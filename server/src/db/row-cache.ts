import { LRUCache } from 'lru-cache';

export interface RowVersion {
  id: string;
  /** Changes whenever the row does. Null for a row that must not be cached. */
  version: string | null;
}

interface RowSource<Value> {
  /** Called with the ids that are absent from the cache or outdated. */
  loadRows: (ids: string[]) => Promise<(RowVersion & { value: Value })[]>;
  /** Separates the entries of sources that load different values for one id. */
  keyPrefix?: string;
}

interface RowCache<Value> {
  /** Returns one element for each of `versions`, which is undefined if that row no longer exists. */
  getValues: (versions: RowVersion[], source: RowSource<Value>) => Promise<(Value | undefined)[]>;
}

const ENTRY_OVERHEAD_BYTES = 160;

/**
 * Lets a list query select only ids and versions, since decoding wide rows costs more than finding them.
 * The database is still read on every request, so a stale row is never returned. Values must not be mutated.
 */
export function createRowCache<Value extends object | string>(limit: {
  maxBytes: number;
  estimateBytes: (value: Value) => number;
}): RowCache<Value> {
  const cache = new LRUCache<string, Value>({
    maxSize: limit.maxBytes,
    sizeCalculation: (value) => ENTRY_OVERHEAD_BYTES + limit.estimateBytes(value),
  });

  return {
    async getValues(versions, { loadRows, keyPrefix = '' }) {
      const getKey = ({ id, version }: RowVersion): string => [keyPrefix, id, version].join();
      // Recording each use would take longer than loading a popular row again after its eviction.
      const values = versions.map((row) => cache.peek(getKey(row)));
      const missingIds = versions.filter((_, index) => values[index] === undefined).map(({ id }) => id);
      if (missingIds.length === 0) return values;

      const loadedValues = new Map<string, Value>();
      for (const row of await loadRows(missingIds)) {
        loadedValues.set(row.id, row.value);
        if (row.version !== null) cache.set(getKey(row), row.value);
      }
      return versions.map(({ id }, index) => values[index] ?? loadedValues.get(id));
    },
  };
}
