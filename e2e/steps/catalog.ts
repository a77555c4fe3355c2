import { expect, type Page } from '@playwright/test';
import { uploadCatalogFile } from '../support/files';
import { button, field, sheet, text } from '../support/screen';
import { openMenuEntry } from './navigation';

export async function importCatalog(page: Page, csv: string) {
  await button(page, 'Import your products').click();
  await uploadCatalogFile(page, Buffer.from(csv));
  await button(page, /^Import \d+ products/).click();
  await expect(text(page, 'Import finished')).toBeVisible();
}

/** Requires the Goods in screen. */
export async function receiveGoods(page: Page, quantitiesByName: Record<string, number>) {
  for (const [name, quantity] of Object.entries(quantitiesByName)) {
    await field(page, 'Scan or type a barcode').fill(name);
    await field(page, 'Scan or type a barcode').press('Enter');
    await button(sheet(page), new RegExp(`^${name}`)).click();
    await expect(sheet(page)).toBeHidden();
    await field(page.getByRole('group', { name }), 'Quantity').fill(String(quantity));
  }
  await button(page, 'Add to stock').click();
  await expect(text(page, 'Scan what has arrived')).toBeVisible();
}

export async function addSalePrice(page: Page, productName: string, price: string) {
  await openMenuEntry(page, 'Offers');
  await button(page, 'Add an offer').click();
  await field(page, 'Name').fill('Opening week');
  await button(page, 'Product').click();
  await button(sheet(page), new RegExp(`^${productName}`)).click();
  await field(page, 'Sale price').fill(price);
  await button(page, 'Save offer').click();
  await expect(text(page, 'Running')).toBeVisible();
}

export async function addSynonym(page: Page, missedQuery: string, synonym: string) {
  await openMenuEntry(page, 'Shop search', 'Catalog');
  await button(page, new RegExp(`^${missedQuery}`)).click();
  await field(page, 'Names for the same thing').pressSequentially(synonym);
  await button(page, 'Save').click();
  await expect(sheet(page)).toBeHidden();
}
