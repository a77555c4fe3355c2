import type { Shop } from '@grocer/dev/fixtures/shop';
import type { Page } from '@playwright/test';
import { button, field } from './support/screen';
import { expect, test } from './support/test';

const BARCODE = '5901234123457';
/** The 95 modules of BARCODE as an EAN-13 symbol. 1 is a bar. */
const BARCODE_MODULES =
  '10100010110100111011001100100110111101001110101010110011011011001000010101110010011101000100101';

const addScannableProduct = (shop: Shop) => shop.addProduct({ name: 'Oat milk', barcodes: [BARCODE] });
const getQuantityField = (page: Page) =>
  page.getByRole('group', { name: 'Oat milk' }).getByRole('textbox').first();

async function showBarcodeToCamera(page: Page) {
  await page.evaluate((modules) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 360 });
    const context = canvas.getContext('2d');
    setInterval(() => {
      context.fillStyle = 'white';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.fillStyle = 'black';
      for (const { index } of modules.matchAll(/1/g)) context.fillRect(130 + index * 4, 100, 4, 160);
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, BARCODE_MODULES);
}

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
