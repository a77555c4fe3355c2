import { constants, gunzipSync, gzipSync } from 'node:zlib';
import { chunk } from 'es-toolkit';
import type { ParsedRow } from './parsed-file';

const BATCH_SIZE = 1000;
/** Smaller, because each bundle is written with statements of its own. */
const BUNDLE_BATCH_SIZE = 50;

/**
 * Compresses each batch as soon as it is full, so that a large file's rows are never all in memory.
 * Bundles come last, in batches of their own, so that their items exist when they are applied.
 */
export function encodeBatches(rows: Iterable<ParsedRow>): Uint8Array[] {
  const batches: Uint8Array[] = [];
  const bundleRows: ParsedRow[] = [];
  const pendingRows: ParsedRow[] = [];
  for (const row of rows) {
    if (row.kind === 'product' && row.values.bundleItems) bundleRows.push(row);
    else pendingRows.push(row);
    if (pendingRows.length === BATCH_SIZE) batches.push(encodeBatch(pendingRows.splice(0)));
  }
  if (pendingRows.length > 0) batches.push(encodeBatch(pendingRows));
  return [...batches, ...chunk(bundleRows, BUNDLE_BATCH_SIZE).map(encodeBatch)];
}

export function decodeBatch(batch: Uint8Array): ParsedRow[] {
  return JSON.parse(gunzipSync(batch).toString());
}

function encodeBatch(rows: ParsedRow[]): Uint8Array {
  return gzipSync(JSON.stringify(rows), { level: constants.Z_BEST_SPEED });
}
