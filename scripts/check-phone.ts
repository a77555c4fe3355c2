import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const ROOT_DIRECTORY = resolve(import.meta.dirname, '..');
const HERMESC_PATH = join(
  ROOT_DIRECTORY,
  `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);
const outputDirectory = mkdtempSync(join(tmpdir(), 'grocer-phone-'));

function runReactNativeCli(...args: string[]): string {
  return execFileSync(process.execPath, [join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js'), ...args], {
    cwd: join(ROOT_DIRECTORY, 'app'),
    encoding: 'utf8',
  });
}

/** Returns the bundle's path, and its source files relative to the repository root. */
function createBundle(
  platform: Platform,
  entry: string,
  config: string,
): { path: string; sources: string[] } {
  const path = join(outputDirectory, `${platform}.bundle`);
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${join(ROOT_DIRECTORY, entry)}`,
    `--config=${join(ROOT_DIRECTORY, config)}`,
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
    `--assets-dest=${outputDirectory}`,
    '--dev=false',
    '--minify=false',
  );
  const { sections }: { sections: { map: { sources: string[] } }[] } = JSON.parse(
    readFileSync(`${path}.map`, 'utf8'),
  );
  return {
    path,
    sources: sections.flatMap(({ map }) => map.sources).map((source) => relative(ROOT_DIRECTORY, source)),
  };
}

function checkReleaseBundle(platform: Platform): void {
  const { path, sources } = createBundle(platform, 'app/index.js', 'app/metro.config.js');
  assert(sources.includes('app/src/App.tsx'), 'The source map does not list app/src/App.tsx');
  const forbiddenSources = sources.filter((source) =>
    /^(dev|server|app\/adapters\/web|node_modules\/react-dom)\//.test(source),
  );
  assert.deepEqual(forbiddenSources, []);
  execFileSync(HERMESC_PATH, ['-emit-binary', '-w', '-out', `${path}.hbc`, path]);
}

function checkDevBundle(platform: Platform): void {
  const { sources } = createBundle(platform, 'dev/phone/main.ts', 'dev/phone/metro.config.cjs');
  assert(sources.includes('dev/app/stand-ins.ts'), 'The dev bundle does not contain dev/app/stand-ins.ts');
}

function checkNativeModules(platform: Platform): void {
  const config: {
    project: Record<Platform, unknown>;
    dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
  } = JSON.parse(runReactNativeCli('config', `--platform=${platform}`));
  assert(config.project[platform], `The CLI found no ${platform} project`);
  assert(Object.keys(config.dependencies).length > 0, 'The CLI found no native dependencies');
  for (const [name, { platforms }] of Object.entries(config.dependencies)) {
    assert(platforms[platform], `${name} is not autolinked on ${platform}`);
  }
  runReactNativeCli('codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`);
}

try {
  for (const platform of PLATFORMS) {
    checkReleaseBundle(platform);
    checkDevBundle(platform);
    checkNativeModules(platform);
    console.log(`${platform}: release bundle, Hermes bytecode, dev bundle, autolinking and codegen passed.`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
