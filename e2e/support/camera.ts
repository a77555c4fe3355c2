import type { Page } from '@playwright/test';

export const BARCODE = '5901234123457';
/** The 95 modules of BARCODE as an EAN-13 symbol. 1 is a bar. */
const BARCODE_MODULES =
  '10100010110100111011001100100110111101001110101010110011011011001000010101110010011101000100101';

export async function showBarcodeToCamera(page: Page) {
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
