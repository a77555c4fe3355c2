import { button, field, text } from './support/screen';
import { expect, test } from './support/test';

test('a goods-in sheet survives a reload until it is saved', async ({ shop, open }) => {
  const { sku } = await shop.addProduct();
  const page = await open(shop.staff, '/stock/goods-in');
  const scanProduct = () => field(page, 'Scan or type a barcode').pressSequentially(`${sku}\n`);
  const quantityField = field(page, 'Quantity');
  await scanProduct();
  await quantityField.fill('12');

  await page.reload();
  await expect(quantityField).toHaveValue('12');

  await button(page, 'Add to stock').click();
  await expect(quantityField).toBeHidden();
  await page.reload();
  await scanProduct();
  await expect(quantityField).toHaveValue('1');
});

test('scanned goods with a use-by date can be written off from the expiring list', async ({ shop, open }) => {
  const milk = await shop.addProduct({ stock: 0, barcodes: ['0036000291452'] });
  const page = await open(shop.staff, '/stock/goods-in');
  await field(page, 'Scan or type a barcode').pressSequentially('036000291452\n'.repeat(3));
  await expect(field(page, 'Quantity')).toHaveValue('3');
  await page.getByLabel('Use by').fill(shop.slot.date);
  await button(page, 'Add to stock').click();
  await expect(text(page, 'Added to stock')).toBeVisible();

  await page.goto('/stock/expiring');
  await button(page, /About 3 left/).click();
  await field(page, 'Quantity to write off').fill('2');
  await button(page, 'Record as waste').click();

  await expect(button(page, /About 1 left/)).toBeVisible();
  expect(await shop.stockOf(milk)).toBe(1);
});
