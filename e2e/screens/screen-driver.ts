import { expect, type Page, type Request } from '@playwright/test';
import { button, text } from '../support/screen';
import { fillScreen } from './fill-screen';
import type { ScreenVisit } from './list-visits';

const IDLE_MS = 120;
const TIMEOUT_MS = 30_000;
const TRACKED_RESOURCE_TYPES = ['fetch', 'image', 'font'];
const REDIRECTING_SCREENS = ['OrderLink'];

export interface ScreenDriver {
  /** Navigates without a reload, and fills the screen. Throws if the app shows another screen or an error state. */
  openScreen: (visit: ScreenVisit) => Promise<void>;
  waitUntilLoaded: () => Promise<void>;
}

export function createScreenDriver(page: Page): ScreenDriver {
  const pendingRequests = new Set<Request>();
  let lastActivityAt = 0;
  const finishRequest = (request: Request): void => {
    pendingRequests.delete(request);
    lastActivityAt = Date.now();
  };
  page.on('request', (request) => {
    // The page is never told that a worker's script has finished. A screen's own script shows a skeleton.
    if (TRACKED_RESOURCE_TYPES.includes(request.resourceType())) pendingRequests.add(request);
  });
  page.on('requestfinished', finishRequest).on('requestfailed', finishRequest);

  /** Returns what the page is still waiting for, or null once it is idle. */
  async function getPendingWork(): Promise<string | null> {
    const [request] = pendingRequests;
    if (request) return request.url();
    if (Date.now() - lastActivityAt < IDLE_MS) return 'recent network activity';
    if ((await page.getByRole('heading').count()) === 0) return 'a heading';
    if (await button(page.getByRole('alert'), 'Retry').isVisible()) return 'an error toast';
    const skeletonCount = await page.getByRole('progressbar', { name: 'Loading', exact: true }).count();
    return skeletonCount > 0 ? 'a skeleton' : null;
  }

  async function waitUntilLoaded(): Promise<void> {
    lastActivityAt = Date.now();
    await expect.poll(getPendingWork, { intervals: [30], timeout: TIMEOUT_MS }).toBeNull();
  }

  async function navigateTo(path: string): Promise<void> {
    await page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await waitUntilLoaded();
  }

  async function openScreen({ name, path }: ScreenVisit): Promise<void> {
    await navigateTo(path);
    // The previous screen asks before it is left, if `fillScreen` changed its form.
    const discardButton = button(page.getByRole('dialog'), 'Discard');
    if (await discardButton.isVisible()) {
      await discardButton.click();
      await discardButton.waitFor({ state: 'hidden' });
      await navigateTo(path);
    }
    if (!REDIRECTING_SCREENS.includes(name))
      expect(page.url(), `The URL of ${name}`).toContain(path.split('?')[0]);
    expect(await text(page, "This didn't load").count(), `The error states on ${name}`).toBe(0);
    await fillScreen(page, name);
    await waitUntilLoaded();
  }

  return { openScreen, waitUntilLoaded };
}
