import { button, field } from './support/screen';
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
