import { expect, type Locator, type Page } from '@playwright/test';
import { button, sheet } from '../support/screen';
import type { ScreenDriver } from './screen-driver';

const OPENER_SELECTOR = '[aria-haspopup=dialog]:not([aria-disabled=true])';

/**
 * Opens each sheet of the current screen in turn, and yields its title while it is open. It skips a title that is
 * in `seenTitles`, and adds the others to it.
 */
export async function* openSheets(
  page: Page,
  driver: ScreenDriver,
  seenTitles: Set<string>,
): AsyncGenerator<string> {
  const pressedKeys: string[] = [];
  for (let opener; (opener = await findNextOpener(page, pressedKeys));) {
    pressedKeys.push(opener.key);
    await opener.locator.click();
    const title = (await sheet(page).getAttribute('aria-label')) ?? '';
    const titleWithoutNumbers = title.replaceAll(/\d/g, '');
    if (!seenTitles.has(titleWithoutNumbers)) {
      seenTitles.add(titleWithoutNumbers);
      await driver.waitUntilLoaded();
      yield title;
    }
    await button(sheet(page), 'Close').click();
    await expect(sheet(page), `The sheet "${title}" after Close`).toBeHidden();
  }
}

/**
 * Openers that share a key open the same kind of sheet, so one of them is enough. A button's key is its label. A
 * list row has no label, so its key is the heading above it.
 */
async function findNextOpener(
  page: Page,
  pressedKeys: string[],
): Promise<{ key: string; locator: Locator } | undefined> {
  const elements = page
    .locator(`:is(h1, h2, ${OPENER_SELECTOR}):not([aria-hidden=true] *)`)
    .filter({ visible: true });
  const keys = await elements.evaluateAll((matches) =>
    matches.map((element, index) => {
      if (!element.ariaHasPopup) return null;
      const heading = matches.slice(0, index).findLast(({ ariaHasPopup }) => !ariaHasPopup);
      return element.ariaLabel ?? `Row under ${heading?.textContent}`;
    }),
  );
  const key = keys.find((candidate) => candidate !== null && !pressedKeys.includes(candidate));
  return key ? { key, locator: elements.nth(keys.indexOf(key)) } : undefined;
}
