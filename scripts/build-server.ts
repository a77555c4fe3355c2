import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'rolldown';
import manifest from '../server/package.json' with { type: 'json' };

const SERVER_DIRECTORY = fileURLToPath(new URL('../server', import.meta.url));

// Dependencies load from node_modules, because some have native addons or worker files of their own.
const EXTERNAL_PACKAGES = Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@grocer/'));

/**
 * Bundles `main.ts` and each `*-worker.ts`, and returns the paths of the bundled modules.
 * `outputDirectory` must be inside `server/`, so that the external packages resolve.
 */
export async function buildServer(outputDirectory: string): Promise<string[]> {
  const { output } = await build({
    cwd: SERVER_DIRECTORY,
    input: ['main.ts', ...readdirSync(SERVER_DIRECTORY).filter((name) => name.endsWith('-worker.ts'))],
    platform: 'node',
    external: (id) => EXTERNAL_PACKAGES.some((name) => id === name || id.startsWith(`${name}/`)),
    output: { dir: outputDirectory, keepNames: true },
  });
  return output.flatMap((file) => (file.type === 'chunk' ? file.moduleIds : []));
}
