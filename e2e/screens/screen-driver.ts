import { expect, type Page, type Request } from '@playwright/test';
import { text } from '../support/screen';
import type { ScreenVisit } from './list-visits';

const IDLE_MS = 120;
const TIMEOUT_MS = 30_000;
const REDIRECTING_SCREENS = ['OrderLink'];

export interface ScreenDriver {
  /** Navigates without a reload. Throws if the app shows another screen or an error state. */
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
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', finishRequest).on('requestfailed', finishRequest);

  async function waitUntilLoaded(): Promise<void> {
    lastActivityAt = Date.now();
    const isNetworkIdle = (): boolean => pendingRequests.size === 0 && Date.now() - lastActivityAt > IDLE_MS;
    await page.getByRole('heading').first().waitFor();
    await expect.poll(isNetworkIdle, { intervals: [30], timeout: TIMEOUT_MS }).toBe(true);
    await page
      .getByRole('progressbar', { name: 'Loading', exact: true })
      .first()
      .waitFor({ state: 'detached' });
  }

  async function openScreen({ name, path }: ScreenVisit): Promise<void> {
    await page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await waitUntilLoaded();
    if (!REDIRECTING_SCREENS.includes(name)) expect(page.url(), `The URL of ${name}`).toContain(path);
    expect(await text(page, "This didn't load").count(), `The error states on ${name}`).toBe(0);
  }

  return { openScreen, waitUntilLoaded };
}
