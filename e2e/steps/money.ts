import { expect, type Page } from '@playwright/test';
import { downloadFile } from '../support/files';
import { button, field, sheet, text } from '../support/screen';
import { openMenuEntry } from './navigation';

/** Fails unless `amount` is what the rider is expected to hand in. */
export async function countCash(page: Page, riderName: string, amount: string) {
  await openMenuEntry(page, 'Cash-up');
  await button(page.getByRole('region', { name: 'Cash with riders' }), new RegExp(`^${riderName}`)).click();
  await button(page, 'Count cash').click();
  await field(page, 'Counted').fill(amount);
  await expect(text(sheet(page), 'Adds up')).toBeVisible();
  await button(sheet(page), 'Save count').click();
  await expect(text(page, 'No cash orders')).toBeVisible();
}

/** Requires the order's screen. */
export async function refundOneUnit(
  page: Page,
  productName: string,
  expectedAmount: string,
  { isRepaidInCash = false } = {},
) {
  await button(page, 'Refund').click();
  await button(sheet(page), `Add ${productName}`).click();
  await field(page, 'Reason').fill('Leaking');
  if (isRepaidInCash) await page.getByRole('switch', { name: 'Hand over the cash now' }).click();
  await button(sheet(page), `Refund ${expectedAmount}`).click();
  await expect(sheet(page)).toBeHidden();
}

/** Returns this month's CSV rows, each without its first column, the date. */
export async function downloadAccountRows(page: Page) {
  await openMenuEntry(page, "Accountant's export", 'Money');
  const csv = String(await downloadFile(page, 'Download spreadsheet'));
  return csv
    .trim()
    .split(/\r?\n/)
    .map((row) => row.slice(row.indexOf(',') + 1));
}
