import { z } from 'zod';
import { id, instant, text } from '../fields';
import { hasIdentifyingField, IMPORT_FIELDS } from './fields';

export const MAX_IMPORT_BYTES = 50_000_000;
export const MAX_IMPORT_ROWS = 200_000;
export const MAX_IMPORT_COLUMNS = 1000;

export const IMPORT_STATES = ['needs_input', 'ready', 'running', 'done', 'failed'] as const;
export type ImportState = (typeof IMPORT_STATES)[number];

const importField = z.enum(IMPORT_FIELDS);

export const columnMapping = z
  .array(importField.nullable())
  .max(MAX_IMPORT_COLUMNS)
  .refine(hasIdentifyingField, 'Choose the column that holds the name, the SKU or the barcode.')
  .refine(
    (mapping) => mapping.every((field, index) => field === null || mapping.indexOf(field) === index),
    "Two columns can't hold the same thing.",
  );

export const importSettings = z.object({
  /** The branch whose stock the file holds. */
  branchId: id,
  /** Whether the file's stock replaces that of existing products. */
  isCount: z.boolean(),
  // The rest are detected from the file when undefined.
  sheetName: text(100).optional(),
  mapping: columnMapping.optional(),
  decimalMark: z.enum(['.', ',']).optional(),
});
export type ImportSettings = z.output<typeof importSettings>;

const fileLayout = z.object({
  /** The program that exported the file, if it was recognised. */
  formatName: z.string().nullable(),
  sheetNames: z.array(z.string()),
  sheetName: z.string(),
  columns: z.array(
    z.object({ header: z.string(), samples: z.array(z.string()), field: importField.nullable() }),
  ),
  /** Excludes empty rows, the header and any title above it. */
  rowCount: z.int(),
  /** A cell, such as `1,800`, whose value depends on `decimalMark`. */
  ambiguousNumber: z.string().nullable(),
  /** The setting that the owner must supply while the state is `needs_input`. */
  missingSetting: z.enum(['sheetName', 'mapping', 'decimalMark']).nullable(),
});
export type FileLayout = z.output<typeof fileLayout>;

/** Each row has exactly one outcome. A `merged` row holds part of another row's product, such as a picture. */
export const ROW_OUTCOMES = ['created', 'updated', 'unchanged', 'merged', 'skipped'] as const;

const countName = z.enum([
  ...ROW_OUTCOMES,
  'createdCategories',
  'createdInactive',
  'createdWithoutStock',
  /** Products that have no picture, and whose row has an image URL. */
  'withImageUrls',
]);
const importCounts = z.record(countName, z.int());
export type ImportCounts = z.output<typeof importCounts>;

export const ZERO_COUNTS = Object.fromEntries(countName.options.map((name) => [name, 0])) as ImportCounts;

const sampleChange = z.object({
  row: z.int(),
  name: z.string(),
  sku: z.string(),
  price: z.int(),
  /** Null for a new product. */
  oldPrice: z.int().nullable(),
  /** Null if the stock is left alone. */
  stock: z.number().nullable(),
  changedFields: z.array(importField),
});
export type SampleChange = z.output<typeof sampleChange>;

export const importSummary = z.object({
  id,
  fileName: z.string(),
  state: z.enum(IMPORT_STATES),
  createdAt: instant,
});

export const catalogImport = importSummary.extend({
  settings: importSettings,
  layout: fileLayout,
  /** A forecast while the state is `ready`, and afterwards what has been written so far. */
  counts: importCounts,
  sampleChanges: z.array(sampleChange),
  /** The first 100 skipped rows. The problem download has all of them. */
  errors: z.array(z.object({ row: z.int(), message: z.string() })),
  problemGroups: z.array(
    z.object({
      reason: z.string(),
      isSkipped: z.boolean(),
      rowCount: z.int(),
      firstRow: z.int(),
      firstMessage: z.string(),
    }),
  ),
  /** The number of products whose pictures are still to be fetched. */
  pendingImageCount: z.int(),
});
export type CatalogImport = z.output<typeof catalogImport>;
