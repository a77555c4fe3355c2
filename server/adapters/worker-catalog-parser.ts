import { Refusal } from '@grocer/core/refusal';
import { Piscina } from 'piscina';
import type { ParsedFile, ParseRequest } from '../src/catalog-file/parsed-file';
import type { CatalogParser } from '../src/ports';

/** A `Refusal` is returned as data, because an error loses its class between threads. */
export type WorkerResult = { file: ParsedFile } | { refusal: Pick<Refusal, 'code' | 'message' | 'field'> };

const PARSE_TIMEOUT_MS = 150_000;

/**
 * Runs `catalog-worker.ts`, or its bundle, at `workerUrl`. The thread exits `idleTimeout` milliseconds after
 * a file, which frees its memory before the rows are applied and indexed.
 */
export function createWorkerCatalogParser(
  workerUrl: URL,
  { execArgv = [], idleTimeout = 0 }: { execArgv?: string[]; idleTimeout?: number } = {},
): CatalogParser {
  const pool = new Piscina<ParseRequest, WorkerResult>({
    filename: workerUrl.href,
    execArgv,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout,
    resourceLimits: { maxOldGenerationSizeMb: 1536, maxYoungGenerationSizeMb: 24 },
  });
  return {
    async parse(request) {
      const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
      const result = await pool.run(request, { signal }).catch((error: NodeJS.ErrnoException) => {
        if (!signal.aborted && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
        throw new Refusal('too_large', 'This file has too many cells to read. Split it into smaller files.');
      });
      if ('file' in result) return result.file;
      throw new Refusal(result.refusal.code, result.refusal.message, result.refusal.field);
    },
  };
}
