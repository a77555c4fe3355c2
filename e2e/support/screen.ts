import type { Site } from '@grocer/dev/server/start-site';
import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

// Screens that were left stay in the page, hidden, so these find only what a person could see.

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, name: string) => scope.getByRole('textbox', { name, exact: true });
export const text = (scope: Scope, words: string | RegExp) =>
  scope.getByText(words).and(scope.locator(':not([aria-hidden=true] *)')).filter({ visible: true });
export const sheet = (page: Page) => page.getByRole('dialog').last();
export const openTab = (page: Page, name: string) => button(page.getByRole('navigation'), name).click();

export async function mailedCode(site: Pick<Site, 'mailbox'>, email: string) {
  const latest = () => site.mailbox.received.find((mail) => mail.to === email && /^\d{6}/.test(mail.subject));
  await expect.poll(latest).toBeDefined();
  return latest().subject.slice(0, 6);
}

export async function signInByCode(page: Page, site: Pick<Site, 'mailbox'>, email: string) {
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a code').click();
  await field(page, 'Code').fill(await mailedCode(site, email));
  await button(page, 'Sign in').click();
}
