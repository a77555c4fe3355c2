import { LRUCache } from 'lru-cache';

export interface RowVersion {
  id: string;
  /** Changes whenever the row does. Null for a row that must not be cached. */
  version: string | number | null;
}

interface RowSource<Row> {
  /** Called with the ids that are absent from the cache or outdated. */
  loadRows: (ids: string[]) => Promise<Row[]>;
  /** Separates the entries of sources that load different rows for one id. */
  keyPrefix?: string;
}

interface RowCache<Row> {
  /** Maps each id in `versions` to its row. */
  getRows: (versions: RowVersion[], source: RowSource<Row>) => Promise<Map<string, Row>>;
}

/**
 * Lets a list query select only ids and versions, since decoding wide rows costs more than finding them.
 * The database is still read on every request, so a stale row is never returned. Rows must not be mutated.
 */
export function createRowCache<Row extends RowVersion>(limit: {
  maxBytes: number;
  estimateBytes: (row: Row) => number;
}): RowCache<Row> {
  const cache = new LRUCache<string, Row>({ maxSize: limit.maxBytes, sizeCalculation: limit.estimateBytes });

  return {
    async getRows(versions, { loadRows, keyPrefix = '' }) {
      const rowsById = new Map<string, Row>();
      const missingIds: string[] = [];
      for (const { id, version } of versions) {
        const row = cache.get(keyPrefix + id);
        if (row?.version === version) rowsById.set(id, row);
        else missingIds.push(id);
      }
      if (missingIds.length === 0) return rowsById;

      for (const row of await loadRows(missingIds)) {
        rowsById.set(row.id, row);
        if (row.version !== null) cache.set(keyPrefix + row.id, row);
      }
      return rowsById;
    },
  };
}
