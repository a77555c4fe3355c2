import type { Person } from '@grocer/dev/fixtures/person';
import { startScratchSite } from '@grocer/dev/fixtures/scratch-site';
import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import type { Site } from '@grocer/dev/server/start-site';
import { builtWeb } from '@grocer/dev/server/web';
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { getSessionOptions } from './session';

interface Fixtures {
  /** Software WebGL is slow, so files that only pass by a map set this to false, and see its fallback. */
  hasWebGl: boolean;
  shop: Shop;
  /** Opens the app on a device of its own, signed in as `person` if there is one. */
  open: (person: Person | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

function disableWebGl() {
  // oxlint-disable-next-line typescript/unbound-method -- It is called with a canvas as `this`.
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (contextType, options) {
    return contextType.startsWith('webgl') ? null : getContext.call(this, contextType, options);
  };
}

export const test = base.extend<Fixtures, { site: Site }>({
  hasWebGl: [true, { option: true }],

  site: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const site = await startScratchSite(builtWeb);
      await provide(site);
      await site.close();
    },
    { scope: 'worker' },
  ],

  shop: async ({ site }, provide) => provide(await openShop(site)),

  async open({ browser, site, hasWebGl }, provide) {
    const devices: BrowserContext[] = [];
    const crashes: Error[] = [];
    await provide(async (person, path = '/', options = {}) => {
      const device = await browser.newContext({ ...getSessionOptions(site, person), ...options });
      devices.push(device);
      if (!hasWebGl) await device.addInitScript(disableWebGl);
      const page = await device.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
    // The production build has no movable clock.
    site.clock?.set(new Date());
    expect(crashes).toEqual([]);
  },
});

export { expect };
