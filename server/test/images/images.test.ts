import { api } from '@grocer/core/api';
import { DAY } from '@grocer/core/clock';
import { openShop } from '@grocer/dev/fixtures/shop';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImage, uploadImage } from '../support/images';
import { overrideSettings, site } from '../support/site';

const shop = await openShop(site);

async function fetchMetadata(url: string) {
  const response = await fetch(site.url + url);
  return sharp(await response.bytes()).metadata();
}

test('an image is served at two sizes, in its own proportions', async () => {
  const url = await uploadImage(shop.staff, createImage(2400, 1200));
  expect(await fetchMetadata(`${url}?size=small`)).toMatchObject({ width: 400, height: 200, format: 'jpeg' });
  expect(await fetchMetadata(`${url}?size=large`)).toMatchObject({ width: 1200, height: 600 });
});

test('transparency is preserved', async () => {
  const url = await uploadImage(shop.staff, createImage(8, 8, '#cc331180'));
  expect(await fetchMetadata(url)).toMatchObject({ format: 'png', hasAlpha: true });
});

test('EXIF metadata is removed', async () => {
  const photo = createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg();
  expect((await fetchMetadata(await uploadImage(shop.staff, photo))).exif).toBeUndefined();
});

test('EXIF orientation is applied', async () => {
  const photo = createImage(40, 20).withMetadata({ orientation: 6 }).jpeg();
  expect(await fetchMetadata(await uploadImage(shop.staff, photo))).toMatchObject({ width: 20, height: 40 });
});

test.for([
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a text file', 'not an image'],
  ['an empty file', ''],
  ['a truncated PNG', new Uint8Array(await createImage(500, 500).toBuffer()).slice(0, 200)],
] as const)('%s is refused', async ([, content]) => {
  const file = new File([content], 'picture.png', { type: 'image/png' });
  await expect(shop.staff.call(api.images.upload, { file })).rejects.toMatchObject({
    code: 'unreadable_file',
  });
});

test('an image over the pixel limit is refused', async () => {
  await expect(uploadImage(shop.staff, createImage(8100, 8000).jpeg())).rejects.toThrow('64 megapixels');
});

test("a product cannot use another store's image", async () => {
  const otherShop = await openShop(site);
  const images = [await uploadImage(otherShop.owner)];
  await expect(shop.addProduct({ images })).rejects.toMatchObject({ code: 'not_found' });
});

async function getStatusAfterExpiry(url) {
  site.clock.advance(8 * DAY);
  await site.server.catchUp();
  return (await fetch(site.url + url)).status;
}

async function addProductWithImage() {
  const url = await uploadImage(shop.staff);
  const product = await shop.addProduct({ images: [url] });
  const removeImage = () => shop.staff.call(api.catalog.updateProduct, { productId: product.id, images: [] });
  return { url, product, removeImage };
}

test('an image that was never used is deleted', async () => {
  expect(await getStatusAfterExpiry(await uploadImage(shop.staff))).toBe(404);
});

test("a product's image is kept", async () => {
  const { url } = await addProductWithImage();

  expect(await getStatusAfterExpiry(url)).toBe(200);
});

test('an image that was removed from its product is deleted', async () => {
  const { url, removeImage } = await addProductWithImage();

  await removeImage();

  expect(await getStatusAfterExpiry(url)).toBe(404);
});

test('a removed image is kept if an order line references it', async () => {
  const { url, product, removeImage } = await addProductWithImage();
  await shop.placeOrder([[product, 1]]);

  await removeImage();

  expect(await getStatusAfterExpiry(url)).toBe(200);
});

test('a removed image is kept if another product references it', async () => {
  const { url, removeImage } = await addProductWithImage();
  await shop.addProduct({ images: [url] });

  await removeImage();

  expect(await getStatusAfterExpiry(url)).toBe(200);
});

test("a deleted product's image is deleted", async () => {
  const { url, product } = await addProductWithImage();

  await shop.owner.call(api.catalog.deleteProduct, { productId: product.id });

  expect(await getStatusAfterExpiry(url)).toBe(404);
});

test('a replaced logo is deleted', async () => {
  const oldUrl = await uploadImage(shop.owner);
  await shop.owner.call(api.stores.update, { logoUrl: oldUrl });

  await shop.owner.call(api.stores.update, { logoUrl: await uploadImage(shop.owner) });

  expect(await getStatusAfterExpiry(oldUrl)).toBe(404);
});

test("an upload is refused once its own store's quota is used", async () => {
  const [fullShop, emptyShop] = await Promise.all([openShop(site), openShop(site)]);
  overrideSettings({ imageQuotaGb: 1e-6 });
  await uploadImage(fullShop.staff, createImage(1200, 1200));

  await expect(uploadImage(fullShop.staff)).rejects.toMatchObject({ code: 'limit_reached' });
  await expect(uploadImage(emptyShop.staff)).resolves.toContain(emptyShop.store.id);
});
