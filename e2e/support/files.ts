import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button } from './screen';

export async function uploadCatalogFile(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  const responsePromise = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/imports'),
  );
  await chooser.setFiles({ name: 'products.csv', mimeType: 'text/csv', buffer });
  await responsePromise;
}

export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, buttonName).click()]);
  return readFile(await download.path());
}
