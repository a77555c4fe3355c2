import {
  type FileLayout,
  IMPORT_STATES,
  type ImportCounts,
  type ImportSettings,
  type SampleChange,
} from '@grocer/core/imports/catalog-import';
import type { Cell } from '@grocer/core/imports/numbers';
import {
  type AnyPgColumn,
  boolean,
  check,
  foreignKey,
  type ForeignKeyBuilder,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, isOneOf } from '../columns';
import { bytea } from './images';
import { stores } from './stores';

export const catalogImports = pgTable(
  'catalog_imports',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    id: idColumn(),
    /** The user whom stock movements are recorded against. */
    userId: uuid().notNull(),
    fileName: text().notNull(),
    state: text({ enum: IMPORT_STATES }).notNull(),
    settings: jsonb().$type<ImportSettings>().notNull(),
    layout: jsonb().$type<FileLayout>().notNull(),
    counts: jsonb().$type<ImportCounts>().notNull(),
    sampleChanges: jsonb().$type<SampleChange[]>().notNull().default([]),
    fetchImages: boolean().notNull().default(false),
    pendingImageCount: integer().notNull().default(0),
    /** Consecutive failed attempts at the next batch. */
    failureCount: integer().notNull().default(0),
    createdAt: instantColumn().notNull(),
    /** When it was last started or resumed. Until then, equal to `createdAt`. */
    startedAt: instantColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    index('catalog_imports_by_age').on(t.createdAt),
    check('catalog_imports_state', isOneOf(t.state, IMPORT_STATES)),
  ],
);
export type CatalogImportRow = typeof catalogImports.$inferSelect;

/** The upload, kept until the import starts so that it can be parsed again with other settings. */
export const importFiles = pgTable(
  'import_files',
  { storeId: uuid().notNull(), importId: uuid().notNull(), gzippedBytes: bytea().notNull() },
  (t) => [primaryKey({ columns: [t.storeId, t.importId] }), referenceImport('import_files_import', t)],
);

/** The rows that are still to be applied. A batch is deleted by the transaction that applies it. */
export const importBatches = pgTable(
  'import_batches',
  {
    storeId: uuid().notNull(),
    importId: uuid().notNull(),
    batchIndex: integer().notNull(),
    /** Read with `decodeBatch`. */
    gzippedRows: bytea().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.importId, t.batchIndex] }),
    referenceImport('import_batches_import', t),
  ],
);

export const importProblems = pgTable(
  'import_problems',
  {
    storeId: uuid().notNull(),
    importId: uuid().notNull(),
    /** The row's number as a spreadsheet shows it. */
    row: integer().notNull(),
    id: idColumn(),
    isSkipped: boolean().notNull(),
    reason: text().notNull(),
    message: text().notNull(),
    cells: jsonb().$type<Cell[]>().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.importId, t.row, t.id] }),
    referenceImport('import_problems_import', t),
  ],
);

function referenceImport(
  name: string,
  table: Record<'storeId' | 'importId', AnyPgColumn>,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [table.storeId, table.importId],
    foreignColumns: [catalogImports.storeId, catalogImports.id],
  }).onDelete('cascade');
}
