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
import { applyStressData, doubleTextSize } from './apply-stress';
import { getEntryPoint, listVisits, type ScreenVisit, VIEWERS } from './list-visits';
import type { SampleShop } from './sample-params';
import { createScreenDriver } from './screen-driver';
import { parseScreenshotOptions, type Size, VIEWPORTS } from './screenshot-options';

/** MapLibre draws on a canvas, so the page gives no signal that it has finished. */
const MAP_RENDER_MS = 700;

const options = parseScreenshotOptions();
const database = await createScratchDatabase();
try {
  await Promise.all([buildWeb(), loadDemo(database.url)]);
  const demoSite = await startSite({ databaseUrl: database.url, web: builtWeb });
  const fileCount = await captureDemo(demoSite).finally(demoSite.close);
  assert(fileCount > 0, `No screen's name matches ${options.namePattern}`);
  console.log(`Saved ${fileCount} screenshots in ${options.outputDirectory}`);
} finally {
  await database.drop();
}
// The simulated rider's timer would keep the process alive.
process.exit();

async function captureDemo(site: Site): Promise<number> {
  if (options.isStress) await applyStressData(site);
  const shop = await signInToDemo(site);
  // Otherwise the new-order alert would be in every picture of a staff screen.
  const [latestOrder] = (await shop.owner.call(api.orders.list, {})).items;
  await shop.owner.call(api.notices.markOrdersSeen, { latestNumber: latestOrder.number });
  simulateRider(site).catch(console.error);
  const browser = await chromium.launch(launchOptions);
  let fileCount = 0;
  try {
    for (const viewer of VIEWERS) {
      const { person, path } = await getEntryPoint(site, shop, viewer);
      let visits: ScreenVisit[] | undefined;
      for (const size of options.sizes) {
        const page = await browser.newPage({
          ...getSessionOptions(site, person),
          viewport: { width: VIEWPORTS[size].width, height: options.height ?? VIEWPORTS[size].height },
          locale: 'en-GB',
          serviceWorkers: 'block',
        });
        await page.goto(path);
        visits ??= await listVisits(page, shop, viewer, options.namePattern);
        await captureScreens(page, visits, size);
        await page.close();
        fileCount += visits.length * options.schemes.length;
        if (visits.length === 0) break;
      }
    }
  } finally {
    await browser.close();
  }
  return fileCount;
}

async function captureScreens(page: Page, visits: ScreenVisit[], size: Size): Promise<void> {
  const driver = createScreenDriver(page);
  await driver.waitUntilLoaded();
  for (const visit of visits) {
    await driver.openScreen(visit);
    if (options.isStress) await doubleTextSize(page);
    for (const colorScheme of options.schemes) {
      await page.emulateMedia({ colorScheme });
      await driver.waitUntilLoaded();
      if (await page.locator('canvas:visible').count()) await page.waitForTimeout(MAP_RENDER_MS);
      const fileName = `${visit.name}-${size}-${colorScheme}${options.isStress ? '-stress' : ''}.png`;
      await page.screenshot({ path: join(options.outputDirectory, fileName) });
    }
  }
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
