import type { Output } from '@grocer/core/endpoint';
import type { importsApi } from '@grocer/core/imports/api';
import { wholeList } from '@grocer/core/page';
import { desc, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { catalogImports } from '../../db/tables/imports';

export const MAX_LISTED_IMPORTS = 10;

export async function listImports({ db, store }: MemberContext): Promise<Output<typeof importsApi.list>> {
  const { id, fileName, state, createdAt } = catalogImports;
  const rows = await db
    .select({ id, fileName, state, createdAt })
    .from(catalogImports)
    .where(eq(catalogImports.storeId, store.id))
    .orderBy(desc(id))
    .limit(MAX_LISTED_IMPORTS);
  return wholeList(rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })));
}
