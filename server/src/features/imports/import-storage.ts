import { OWNERS } from '@grocer/core/team/roles';
import { and, eq, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/connect';
import { found } from '../../db/rows';
import { type CatalogImportRow, catalogImports } from '../../db/tables/imports';
import type { Tx } from '../../db/transact';
import { publish } from '../../live/publish';

export interface ImportKey {
  storeId: string;
  importId: string;
}

export function isImport({ storeId, importId }: ImportKey): SQL | undefined {
  return and(eq(catalogImports.storeId, storeId), eq(catalogImports.id, importId));
}

export function isInImport(table: Record<keyof ImportKey, AnyPgColumn>, key: ImportKey): SQL | undefined {
  return and(eq(table.storeId, key.storeId), eq(table.importId, key.importId));
}

export async function findImport(db: Db, key: ImportKey): Promise<CatalogImportRow> {
  return found(await db.select().from(catalogImports).where(isImport(key)), 'import');
}

/** Taken before any other lock. */
export async function lockImport(tx: Tx, key: ImportKey): Promise<CatalogImportRow> {
  return found(await tx.select().from(catalogImports).where(isImport(key)).for('no key update'), 'import');
}

export function publishImportChange(tx: Tx, storeId: string): void {
  publish(tx, { storeId, roles: OWNERS }, { type: 'changed', topic: 'imports' });
}
