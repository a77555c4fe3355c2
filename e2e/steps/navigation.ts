import { expect, type Page } from '@playwright/test';
import { button } from '../support/screen';

/** Presses Back until the tab bar is visible, then opens the tab `name`. */
export async function returnToTab(page: Page, name: string) {
  const tabBar = page.getByRole('navigation');
  await expect(async () => {
    if (await button(page, 'Back').isVisible()) await button(page, 'Back').click({ timeout: 2000 });
    expect(await tabBar.isVisible()).toBe(true);
  }).toPass({ intervals: [50], timeout: 20_000 });
  await tabBar.getByRole('button', { name }).click();
}

/** `group` is the collapsible group that contains `title`, if any. */
export async function openMenuEntry(page: Page, title: string, group?: string) {
  await returnToTab(page, 'More');
  if (group) {
    const groupHeader = button(page.getByRole('region', { name: 'Manage' }), new RegExp(`^${group}`)).and(
      page.locator('[aria-expanded]'),
    );
    if ((await groupHeader.getAttribute('aria-expanded')) === 'false') await groupHeader.click();
  }
  await button(page, new RegExp(`^${title}`)).click();
}

export async function openChecklistStep(page: Page, checklistTitle: string, stepTitle: string) {
  await returnToTab(page, 'Dashboard');
  await button(page.getByRole('region', { name: checklistTitle }), new RegExp(`^${stepTitle}`)).click();
}
