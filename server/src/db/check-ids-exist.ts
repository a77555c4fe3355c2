import { notFound } from '@grocer/core/refusal';
import { and, eq, inArray } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './connect';

/** Refuses with a 404 naming `entityName` unless every id is the store's. For ids in JSON, which has no foreign keys. */
export async function checkIdsExist(
  db: Db,
  table: PgTable & Record<'storeId' | 'id', AnyPgColumn>,
  { storeId, ids }: { storeId: string; ids: string[] },
  entityName: string,
): Promise<void> {
  const rowCount = await db.$count(table, and(eq(table.storeId, storeId), inArray(table.id, ids)));
  if (rowCount < new Set(ids).size) throw notFound(entityName);
}
