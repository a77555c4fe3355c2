import { type Page, wholeList } from '@grocer/core/page';
import type { TillKey } from '@grocer/core/tills/api';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { type TillKeyRow, tillKeys } from '../../db/tables/tills';

export async function listTillKeys({ db, store }: MemberContext): Promise<Page<TillKey>> {
  const rows = await db.select().from(tillKeys).where(eq(tillKeys.storeId, store.id)).orderBy(tillKeys.id);
  return wholeList(rows.map(presentTillKey));
}

export function presentTillKey({ id, name, branchId, createdAt, lastUsedAt }: TillKeyRow): TillKey {
  return {
    id,
    name,
    branchId,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  };
}
