import { and, eq, sql } from 'drizzle-orm';
import type { ParsedRow } from '../../catalog-file/parsed-file';
import { decodeBatch } from '../../catalog-file/row-batches';
import type { Services } from '../../context';
import { analyzeCatalogTables, analyzeStoreColumns } from '../../db/planner-statistics';
import {
  type CatalogImportRow,
  catalogImports,
  importBatches,
  importProblems,
} from '../../db/tables/imports';
import { transact, type Tx } from '../../db/transact';
import type { Job } from '../../jobs/job';
import { announceChange } from '../../live/publish';
import { recordPriceChanges } from '../audit/record-price-changes';
import { preloadSearchIndex } from '../search/load-index';
import { lockStore } from '../stores/lock-store';
import { enqueueImageFetches } from './fetch-images';
import { type ImportKey, isImport, isInImport, lockImport, publishImportChange } from './import-storage';
import { loadCatalogSlice } from './load-catalog';
import { isProductPlan, planRows } from './plan-rows';
import { addToCounts, saveProblems } from './record-plans';
import { createPendingCatalog } from './resolve-values';
import { writeSaleOffers } from './sale-offers';
import { insertCategories, writeProducts } from './write-products';

type JobStep = 'apply_batch' | 'analyze' | 'exit';

/** After this many batches the job enqueues its successor, so that other stores' imports get a turn. */
const BATCHES_PER_JOB = 20;
const MIN_LARGE_IMPORT_ROWS = 1000;
const MAX_FAILURE_COUNT = 5;

export const applyImport: Job<ImportKey> = {
  name: 'apply-import',
  async run(services, key) {
    try {
      let nextStep: JobStep = 'apply_batch';
      while (nextStep === 'apply_batch')
        nextStep = await transact(services, (tx) => applyNextBatch(tx, services, key));
      // After the commit, so that the owner does not wait for it.
      if (nextStep === 'analyze') await analyzeCatalogTables(services.db);
    } catch (error) {
      await transact(services, (tx) => recordFailure(tx, key));
      throw error;
    }
  },
};

/**
 * Applies and deletes one batch under the import's lock, so each is applied once, whichever server runs
 * the job and wherever it is interrupted. Returns this job's next step.
 */
async function applyNextBatch(tx: Tx, services: Services, key: ImportKey): Promise<JobStep> {
  const catalogImport = await lockImport(tx, key);
  if (catalogImport.state !== 'running') return 'exit';
  publishImportChange(tx, key.storeId);
  const isBatchOfImport = isInImport(importBatches, key);
  const [batch] = await tx
    .select()
    .from(importBatches)
    .where(isBatchOfImport)
    .orderBy(importBatches.batchIndex)
    .limit(1);

  if (batch) {
    await applyRows(tx, services, catalogImport, decodeBatch(batch.gzippedRows));
    await tx
      .delete(importBatches)
      .where(and(isBatchOfImport, eq(importBatches.batchIndex, batch.batchIndex)));
    if (isLargeImport(catalogImport) && batch.batchIndex === 0) await analyzeStoreColumns(tx);
    if ((batch.batchIndex + 1) % BATCHES_PER_JOB !== 0) return 'apply_batch';
    await services.jobs.enqueue(tx, applyImport, key);
  } else {
    await tx.update(catalogImports).set({ state: 'done' }).where(isImport(key));
  }
  // Once per job, because every open app refetches its products.
  announceChange(tx, key.storeId, 'catalog');
  return !batch && isLargeImport(catalogImport) ? 'analyze' : 'exit';
}

/** Plans `rows` again, because the catalog may have changed since the preview, and writes them. */
async function applyRows(
  tx: Tx,
  services: Services,
  catalogImport: CatalogImportRow,
  rows: ParsedRow[],
): Promise<void> {
  const { storeId, settings, userId, fileName, fetchImages, startedAt } = catalogImport;
  const key = { storeId, importId: catalogImport.id };
  const store = await lockStore(tx, storeId);
  const pending = createPendingCatalog();
  const plans = planRows(
    rows,
    await loadCatalogSlice(tx, rows, { store, clock: services.clock, settings, shouldLock: true }),
    pending,
  );
  const productPlans = plans.filter(isProductPlan);

  await insertCategories(tx, storeId, [...pending.categories.values()]);
  const source = {
    storeId,
    branchId: settings.branchId,
    userId,
    note: `Imported from ${fileName}`,
    at: services.clock.now(),
  };
  // The earlier batches are indexed while PostgreSQL writes this one.
  if (isLargeImport(catalogImport)) preloadSearchIndex(services, storeId);
  await writeProducts(tx, source, productPlans);
  await writeSaleOffers(tx, storeId, productPlans);
  // One timestamp for every batch makes the import a single entry in the audit log.
  await recordPriceChanges(
    tx,
    { storeId, userId, source: 'import', at: startedAt },
    productPlans.flatMap(({ existing, product }) =>
      existing ? { productId: product.id, oldPrice: existing.price, newPrice: product.price } : [],
    ),
  );
  const imageJobCount = fetchImages ? await enqueueImageFetches(tx, services, key, productPlans) : 0;

  const rowNumbers = rows.map(({ row }) => row);
  await tx
    .delete(importProblems)
    .where(and(isInImport(importProblems, key), sql`${importProblems.row} = any(${sql.param(rowNumbers)})`));
  await saveProblems(tx, key, plans);
  const counts = addToCounts(catalogImport.counts, plans);
  await tx
    .update(catalogImports)
    .set({
      counts: { ...counts, createdCategories: counts.createdCategories + pending.categories.size },
      pendingImageCount: catalogImport.pendingImageCount + imageJobCount,
      failureCount: 0,
    })
    .where(isImport(key));
}

function isLargeImport({ layout }: CatalogImportRow): boolean {
  return layout.rowCount >= MIN_LARGE_IMPORT_ROWS;
}

async function recordFailure(tx: Tx, key: ImportKey): Promise<void> {
  const failureCount = sql`${catalogImports.failureCount} + 1`;
  publishImportChange(tx, key.storeId);
  await tx
    .update(catalogImports)
    .set({
      failureCount,
      state: sql`case when ${failureCount} < ${MAX_FAILURE_COUNT} then 'running' else 'failed' end`,
    })
    .where(and(isImport(key), eq(catalogImports.state, 'running')));
}
