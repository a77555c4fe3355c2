import assert from 'node:assert';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'vite';

const APP_DIRECTORY = fileURLToPath(new URL('../app', import.meta.url));
const COMPRESSIBLE_FILE = /\.(html|js|mjs|css|svg|wasm|webmanifest)$/;
// Quality 10 and 11 take many times longer.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Builds the web app into `outputDirectory`/web, and returns the paths of the bundled modules. */
export async function buildWebApp(outputDirectory: string): Promise<string[]> {
  const outDir = join(outputDirectory, 'web');
  const result = await build({
    configFile: join(APP_DIRECTORY, 'vite.config.mts'),
    root: join(APP_DIRECTORY, 'web'),
    build: { outDir },
    logLevel: 'warn',
  });
  assert('output' in result, 'Expected Vite to return a single build output');

  const files = (await readdir(outDir, { recursive: true })).filter((file) => COMPRESSIBLE_FILE.test(file));
  await Promise.all(files.map((file) => precompressFile(join(outDir, file))));
  return result.output.flatMap((file) => (file.type === 'chunk' ? file.moduleIds : []));
}

async function precompressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
}
