import { gzipSync } from 'node:zlib';
import { expect, test } from './support/test';

const MAX_GZIP_BYTES = 350_000;
const STATIC_IMPORT_PATTERN = /(?<=(?:from|import)"\.\/)[\w.-]+\.js/g;

async function fetchText(url: string): Promise<string> {
  return (await fetch(url)).text();
}

function findChunkName(source: string, moduleName: string): string {
  const chunkName = new RegExp(`(?<=/)${moduleName}-[\\w-]+\\.js`).exec(source)?.[0];
  if (!chunkName) throw new Error(`No chunk is named after ${moduleName}`);
  return chunkName;
}

/** The gzip size of the entry chunk, the screen's chunk, and their transitive static imports. */
async function getFirstLoadBytes(siteUrl: string, screenName: string): Promise<number> {
  const entryName = findChunkName(await fetchText(siteUrl), 'index');
  const entrySource = await fetchText(`${siteUrl}/assets/${entryName}`);
  const chunkNames = new Set([entryName, findChunkName(entrySource, screenName)]);
  let totalBytes = 0;
  for (const chunkName of chunkNames) {
    const source = await fetchText(`${siteUrl}/assets/${chunkName}`);
    totalBytes += gzipSync(source).length;
    for (const importedName of source.match(STATIC_IMPORT_PATTERN) ?? []) chunkNames.add(importedName);
  }
  return totalBytes;
}

for (const screenName of ['SignInScreen', 'HomeScreen', 'DashboardScreen', 'DeliveriesScreen']) {
  test(`${screenName} loads less than 350 kB of JavaScript`, async ({ site }) => {
    expect(await getFirstLoadBytes(site.url, screenName)).toBeLessThan(MAX_GZIP_BYTES);
  });
}
