import {
  type CatalogImport,
  type ImportSettings,
  type SampleChange,
  ZERO_COUNTS,
} from '@grocer/core/imports/catalog-import';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { ParsedFile } from '../../catalog-file/parsed-file';
import { decodeBatch } from '../../catalog-file/row-batches';
import type { MemberContext } from '../../context';
import { catalogImports, importBatches, importProblems } from '../../db/tables/imports';
import type { Tx } from '../../db/transact';
import { presentImport } from './get-import';
import { type ImportKey, isImport, isInImport } from './import-storage';
import { loadCatalogSlice } from './load-catalog';
import { isProductPlan, planRows, type ProductPlan } from './plan-rows';
import { addToCounts, saveProblems } from './record-plans';
import { createPendingCatalog } from './resolve-values';

const PARSES_PER_STORE: RateLimit = { name: 'import-parses', tries: 300, perMinutes: 60 };
const SAMPLES_PER_OUTCOME = 8;

export async function parseUpload(
  ctx: MemberContext,
  bytes: Uint8Array,
  settings: ImportSettings,
): Promise<ParsedFile> {
  await spendTry(ctx, PARSES_PER_STORE, ctx.store.id);
  return ctx.catalogParser.parse({ ...settings, bytes, currency: ctx.store.currency });
}

/** Replaces the import's batches and its preview. It reads the catalog without locking it. */
export async function stageImport(
  tx: Tx,
  { store, clock }: MemberContext,
  key: ImportKey,
  settings: ImportSettings,
  { layout, batches }: ParsedFile,
): Promise<CatalogImport> {
  await tx.delete(importBatches).where(isInImport(importBatches, key));
  await tx.delete(importProblems).where(isInImport(importProblems, key));

  const pending = createPendingCatalog();
  const samples: Record<'created' | 'updated', SampleChange[]> = { created: [], updated: [] };
  let counts = ZERO_COUNTS;
  for (const [batchIndex, batch] of batches.entries()) {
    const rows = decodeBatch(batch);
    const catalog = await loadCatalogSlice(tx, rows, { store, clock, settings, shouldLock: false });
    const plans = planRows(rows, catalog, pending);
    await tx.insert(importBatches).values({ ...key, batchIndex, gzippedRows: Buffer.from(batch) });
    await saveProblems(tx, key, plans);
    counts = addToCounts(counts, plans);
    for (const plan of plans.filter(isProductPlan)) {
      if (plan.outcome !== 'unchanged' && samples[plan.outcome].length < SAMPLES_PER_OUTCOME) {
        samples[plan.outcome].push(toSampleChange(plan));
      }
    }
  }

  await tx
    .update(catalogImports)
    .set({
      state: layout.missingSetting ? 'needs_input' : 'ready',
      settings,
      layout,
      counts: { ...counts, createdCategories: pending.categories.size },
      sampleChanges: [...samples.updated, ...samples.created],
    })
    .where(isImport(key));
  return presentImport(tx, key);
}

function toSampleChange({
  row,
  product: { name, sku, price },
  existing,
  stock,
  changedFields,
}: ProductPlan): SampleChange {
  return { row, name, sku, price, oldPrice: existing?.price ?? null, stock: stock ?? null, changedFields };
}
