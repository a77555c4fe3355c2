import type { Input } from '@grocer/core/endpoint';
import type { importsApi } from '@grocer/core/imports/api';
import type { CatalogImport } from '@grocer/core/imports/catalog-import';
import { and, countDistinct, desc, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { importProblems } from '../../db/tables/imports';
import { findImport, type ImportKey, isInImport } from './import-storage';

const MAX_LISTED_ERRORS = 100;

export function getImport(
  { db, store }: MemberContext,
  { importId }: Input<typeof importsApi.get>,
): Promise<CatalogImport> {
  return presentImport(db, { storeId: store.id, importId });
}

export async function presentImport(db: Db, key: ImportKey): Promise<CatalogImport> {
  const catalogImport = await findImport(db, key);
  const { row, message, reason, isSkipped } = importProblems;
  const errors = await db
    .select({ row, message })
    .from(importProblems)
    .where(and(isInImport(importProblems, key), eq(isSkipped, true)))
    .orderBy(row)
    .limit(MAX_LISTED_ERRORS);
  const problemGroups = await db
    .select({
      reason,
      isSkipped,
      rowCount: countDistinct(row),
      firstRow: sql<number>`min(${row})`,
      firstMessage: sql<string>`(array_agg(${message} order by ${row}))[1]`,
    })
    .from(importProblems)
    .where(isInImport(importProblems, key))
    .groupBy(isSkipped, reason)
    .orderBy(desc(countDistinct(row)), reason);
  return { ...catalogImport, createdAt: catalogImport.createdAt.toISOString(), errors, problemGroups };
}
