import type { Store } from '@grocer/core/stores/api';
import type { Db } from '../../db/connect';
import type { StoreRow } from '../../db/tables/stores';
import { listBranches } from './branches';

export async function getStore({ db, store }: { db: Db; store: StoreRow }): Promise<Store> {
  return { ...store, branches: await listBranches(db, store.id) };
}
