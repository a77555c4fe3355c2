import assert from 'node:assert';
import { join } from 'node:path';
import { api } from '@grocer/core/api';
import type { Role } from '@grocer/core/team/roles';
import { loadDemo } from '@grocer/dev/demo/load-demo';
import { demoEmail } from '@grocer/dev/demo/people';
import { simulateRider } from '@grocer/dev/demo/simulate-rider';
import { type Person, signIn } from '@grocer/dev/fixtures/person';
import { createScratchDatabase } from '@grocer/dev/server/databases';
import { type Site, startSite } from '@grocer/dev/server/start-site';
import { buildWeb, builtWeb } from '@grocer/dev/server/web';
import { chromium, type Page } from '@playwright/test';
import { launchOptions } from '../support/chromium';
import { getSessionOptions } from '../support/session';
import { applyStressData, doubleTextSize, simulateFontScale } from './apply-stress';
import { getEntryPoint, listVisits, type ScreenVisit, VIEWERS } from './list-visits';
import { openSheets } from './open-sheets';
import { prepareDemo } from './prepare-demo';
import type { SampleShop } from './sample-params';
import { createScreenDriver } from './screen-driver';
import { parseScreenshotOptions, VIEWPORTS } from './screenshot-options';

/** MapLibre draws on a canvas, so the page gives no signal that it has finished. */
const MAP_RENDER_MS = 2000;
const MAX_TITLE_WORD_COUNT = 4;

const options = parseScreenshotOptions();
const variants = options.sizes.flatMap((size) =>
  options.schemes.map((colorScheme) => ({ size, colorScheme })),
);
const database = await createScratchDatabase();
try {
  await buildWeb();
  await loadDemo(database.url);
  const demoSite = await startSite({ databaseUrl: database.url, web: builtWeb });
  const fileCount = await captureDemo(demoSite).finally(demoSite.close);
  assert(fileCount > 0, `Nothing to capture on the screens whose names match ${options.namePattern}`);
  console.log(`Saved ${fileCount} screenshots in ${options.outputDirectory}`);
} finally {
  await database.drop();
}
// The simulated rider's timer would keep the process alive.
process.exit();

async function captureDemo(site: Site): Promise<number> {
  if (options.isStress) await applyStressData(site);
  const shop = await signInToDemo(site);
  const queryStrings = await prepareDemo(shop);
  simulateRider(site).catch(console.error);
  const browser = await chromium.launch(launchOptions);
  let fileCount = 0;
  try {
    for (const viewer of VIEWERS) {
      const { person, path } = await getEntryPoint(site, shop, viewer);
      let visits: ScreenVisit[] | undefined;
      for (const { size, colorScheme } of variants) {
        const page = await browser.newPage({
          ...getSessionOptions(site, person),
          viewport: { width: VIEWPORTS[size].width, height: options.height ?? VIEWPORTS[size].height },
          colorScheme,
          locale: 'en-GB',
          serviceWorkers: 'block',
        });
        if (options.isStress) await simulateFontScale(page);
        await page.goto(path);
        visits ??= (await listVisits(page, shop, viewer, options.namePattern)).map((visit) => ({
          name: visit.name,
          path: visit.path + (queryStrings[visit.name] ?? ''),
        }));
        fileCount += await captureScreens(
          page,
          visits,
          `${size}-${colorScheme}${options.isStress ? '-stress' : ''}`,
        );
        await page.close();
        if (visits.length === 0) break;
      }
    }
  } finally {
    await browser.close();
  }
  return fileCount;
}

/** Returns the number of files saved. */
async function captureScreens(page: Page, visits: ScreenVisit[], fileSuffix: string): Promise<number> {
  const driver = createScreenDriver(page);
  const seenTitles = new Set<string>();
  let fileCount = 0;

  async function saveScreenshot(name: string): Promise<void> {
    if (options.isStress) {
      await doubleTextSize(page);
      await driver.waitUntilLoaded();
    }
    if (await page.locator('canvas:visible').count()) await page.waitForTimeout(MAP_RENDER_MS);
    await page.screenshot({ path: join(options.outputDirectory, `${name}-${fileSuffix}.png`) });
    fileCount++;
  }

  await driver.waitUntilLoaded();
  for (const visit of visits) {
    await driver.openScreen(visit);
    if (options.subjects.includes('screens')) await saveScreenshot(visit.name);
    if (!options.subjects.includes('sheets')) continue;
    for await (const title of openSheets(page, driver, seenTitles)) {
      const titleWords = title.match(/[a-z]+/gi)?.slice(0, MAX_TITLE_WORD_COUNT) ?? [];
      await saveScreenshot([visit.name, ...titleWords].join('_'));
    }
  }
  return fileCount;
}

async function signInToDemo(site: Site): Promise<SampleShop> {
  const { memberships } = await (await signIn(site, demoEmail('owner'))).call(api.auth.getAccount, {});
  const signInAs = async (role: Role): Promise<Person> =>
    (await signIn(site, demoEmail(role))).at(memberships[0].storeId);
  const owner = await signInAs('owner');
  return {
    store: await owner.call(api.stores.get, {}),
    owner,
    staff: await signInAs('staff'),
    rider: await signInAs('rider'),
    customer: await signInAs('customer'),
  };
}
