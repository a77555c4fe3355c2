import { Refusal } from '@grocer/core/refusal';
import type { WorkerResult } from './adapters/worker-catalog-parser';
import { parseCatalogFile } from './src/catalog-file/parse-catalog-file';
import type { ParseRequest } from './src/catalog-file/parsed-file';

export default async function parseInWorker(request: ParseRequest): Promise<WorkerResult> {
  try {
    return { file: await parseCatalogFile(request) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, message: error.message, field: error.field } };
  }
}
