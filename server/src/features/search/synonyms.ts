import type { Synonyms } from '@grocer/core/search/api';
import type { MemberContext } from '../../context';
import { searchSynonyms } from '../../db/tables/search';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { readSynonyms } from './read-catalog';

export async function getSynonyms({ db, store }: MemberContext): Promise<Synonyms> {
  return { groups: await readSynonyms(db, store.id) };
}

export function setSynonyms(ctx: MemberContext, { groups }: Synonyms): Promise<Synonyms> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    await tx
      .insert(searchSynonyms)
      .values({ storeId, groups })
      .onConflictDoUpdate({ target: searchSynonyms.storeId, set: { groups } });
    announceChange(tx, storeId, 'catalog');
    return { groups };
  });
}
