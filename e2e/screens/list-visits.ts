import type { RegisteredScreen } from '@grocer/dev/app/list-screens';
import { type Person, signIn } from '@grocer/dev/fixtures/person';
import type { Page } from '@playwright/test';
import { fillPath, type SampleShop } from './sample-params';

/** A `newcomer` is signed in and has no store. */
export const VIEWERS = ['owner', 'staff', 'customer', 'rider', 'guest', 'newcomer', 'signed-out'] as const;
export type Viewer = (typeof VIEWERS)[number];

export interface ScreenVisit {
  name: string;
  path: string;
}

/** The screens outside the feature registry, and further states of those in it. */
const EXTRA_SCREENS = [
  { name: 'SignIn', path: '', viewer: 'signed-out' },
  { name: 'Welcome', path: 'welcome', viewer: 'newcomer' },
  { name: 'NewOrder', path: 'orders/:orderId', viewer: 'staff' },
  { name: 'DeliveredOrder', path: 'orders/:orderId', viewer: 'staff' },
  { name: 'AddItemsByStaff', path: 'orders/:orderId/add', viewer: 'staff' },
  { name: 'BulkEdit', path: 'products', viewer: 'staff' },
];

/** Returns who to open the app as, and at which path, to become `viewer`. */
export async function getEntryPoint(
  site: { url: string },
  shop: SampleShop,
  viewer: Viewer,
): Promise<{ person: Person | null; path: string }> {
  if (viewer === 'signed-out') return { person: null, path: '/' };
  if (viewer === 'guest') return { person: null, path: `/s/${shop.store.code}` };
  return {
    person: viewer === 'newcomer' ? await signIn(site, 'newcomer@demo.example') : shop[viewer],
    path: '/',
  };
}

/** Reads the registered screens from the app in `page`, and returns those of `viewer` whose names match. */
export async function listVisits(
  page: Page,
  shop: SampleShop,
  viewer: Viewer,
  namePattern = /./,
): Promise<ScreenVisit[]> {
  const registeredScreens = await page.evaluate<RegisteredScreen[]>('listScreens()');
  const visits: ScreenVisit[] = [];
  for (const screen of [...registeredScreens, ...EXTRA_SCREENS]) {
    if (screen.viewer === viewer && namePattern.test(screen.name)) {
      visits.push({ name: screen.name, path: await fillPath(shop, screen) });
    }
  }
  return visits;
}
