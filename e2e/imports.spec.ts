import { downloadFile, uploadCatalogFile } from './support/files';
import { button, sheet, text } from './support/screen';
import { expect, test } from './support/test';

test('an owner maps columns, gives the number format, imports and downloads the problem rows', async ({
  shop,
  open,
}) => {
  const page = await open(shop.owner, '/products');
  await button(page, 'Import a spreadsheet').click();
  await uploadCatalogFile(page, Buffer.from('Thing;Price\nOat milk;1,800\nJam;ask'));

  await button(page, 'Thing: Leave out').click();
  await button(sheet(page), 'Name').click();
  await button(page, 'See the preview').click();
  await button(page, 'Between 1 and 2 (decimals)').click();
  await button(page, 'Import 1 product').click();

  await expect(text(page, 'Import finished')).toBeVisible();
  expect(String(await downloadFile(page, 'Download problem rows'))).toContain('Jam,ask');
  await button(page, 'See your products').click();
  await expect(button(page, /Oat milk/)).toContainText('£1.80');
});

test('a file that cannot be read gets its cause and cure', async ({ shop, open }) => {
  const page = await open(shop.owner);
  await button(page, 'Import your products').click();
  await uploadCatalogFile(page, Buffer.from('name,price\nCrème,1', 'latin1'));
  await expect(text(page, /not UTF-8 text.*save it as/)).toBeVisible();
});

test('a downloaded product export has nothing to change', async ({ shop, open }) => {
  await shop.addProduct();
  const page = await open(shop.owner, '/exports');
  const exportedFile = await downloadFile(page, 'Download products');
  await page.goto('/imports');
  await uploadCatalogFile(page, exportedFile);
  await expect(button(page, 'Nothing to change')).toBeDisabled();
});
