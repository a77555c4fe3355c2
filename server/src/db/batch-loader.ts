import DataLoader from 'dataloader';
import type { Db } from './connect';

const MAX_BATCH_SIZE = 100;

/**
 * Calls that are made in one turn of the event loop share a call of `loadBatch`, which returns one value for
 * each key. Nothing is cached, and no call joins a batch that has started, so no value is stale.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (db: Db, keys: readonly Key[]) => Promise<Value[]>,
): (db: Db, key: Key) => Promise<Value> {
  const loaders = new WeakMap<Db, DataLoader<Key, Value>>();

  function createLoader(db: Db): DataLoader<Key, Value> {
    const loader = new DataLoader<Key, Value>((keys) => loadBatch(db, keys), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: (dispatch) => setImmediate(dispatch),
    });
    loaders.set(db, loader);
    return loader;
  }

  return (db, key) => (loaders.get(db) ?? createLoader(db)).load(key);
}
