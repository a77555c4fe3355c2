import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'rolldown';

const SERVER_DIRECTORY = fileURLToPath(new URL('../server', import.meta.url));

// These have native addons or worker code of their own. Bundling the others saves memory.
const EXTERNAL_PACKAGES = ['@node-rs/argon2', 'pino', 'piscina', 'read-excel-file', 'sharp'];

/**
 * Bundles `main.ts` and each `*-worker.ts`, and returns the paths of the bundled modules.
 * `outputDirectory` must be inside `server/`, so that the external packages resolve.
 */
export async function buildServer(outputDirectory: string): Promise<string[]> {
  const { output } = await build({
    cwd: SERVER_DIRECTORY,
    input: ['main.ts', ...readdirSync(SERVER_DIRECTORY).filter((name) => name.endsWith('-worker.ts'))],
    platform: 'node',
    external: EXTERNAL_PACKAGES,
    output: { dir: outputDirectory, keepNames: true, comments: false, charset: 'ascii' },
  });
  return output.flatMap((file) => (file.type === 'chunk' ? file.moduleIds : []));
}
