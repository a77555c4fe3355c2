import type { Shop } from '@grocer/dev/fixtures/shop';
import type { Page } from '@playwright/test';
import { BARCODE, showBarcodeToCamera } from './support/camera';
import { button, field } from './support/screen';
import { expect, test } from './support/test';

const addScannableProduct = (shop: Shop) => shop.addProduct({ name: 'Oat milk', barcodes: [BARCODE] });
const getQuantityField = (page: Page) =>
  page.getByRole('group', { name: 'Oat milk' }).getByRole('textbox').first();

test('the camera decodes a barcode, with no request to another host', async ({ site, shop, open }) => {
  await addScannableProduct(shop);
  const page = await open(shop.staff, '/stock/goods-in');
  await page.route(
    (url) => url.origin !== site.url,
    (route) => route.abort(),
  );
  await showBarcodeToCamera(page);

  await button(page, 'Scan with camera').click();

  await expect(getQuantityField(page)).toHaveValue('1');
});

test('a keyboard-style scanner enters consecutive barcodes', async ({ shop, open }) => {
  await addScannableProduct(shop);
  const page = await open(shop.staff, '/stock/goods-in');
  await expect(field(page, 'Scan or type a barcode')).toBeFocused();

  await page.keyboard.type(`${BARCODE}\n`.repeat(3));

  await expect(getQuantityField(page)).toHaveValue('3');
});
