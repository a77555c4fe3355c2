import { createServer, type RequestListener } from 'node:http';
import { openShop } from '@grocer/dev/fixtures/shop';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createHttpImageFetcher } from '../../adapters/http-image-fetcher';
import { listen } from '../../src/http/listen';
import { createImage, uploadImage } from '../support/images';
import { findProduct, uploadCsv } from '../support/imports';
import { applyImport, importCsv } from '../support/run-import';
import { site } from '../support/site';

describe('importing pictures', async () => {
  const csv = 'sku,name,price,image\nA,Tea,1,https://pictures.example/tea.png';
  const imageBytes = await createImage().toBuffer();
  const stubFetch = (bytes = imageBytes) =>
    vi.spyOn(site.server.services.imageFetcher, 'fetch').mockResolvedValue(bytes);
  const importWithImages = async (shop) =>
    applyImport(shop, await uploadCsv(shop, csv), { fetchImages: true });
  afterEach(() => vi.restoreAllMocks());

  test('nothing is fetched unless the owner asks', async () => {
    const fetchImage = stubFetch();
    await importCsv(await openShop(site), csv);
    expect(fetchImage).not.toHaveBeenCalled();
  });

  test('a fetched picture is served by the shop', async () => {
    stubFetch();
    const shop = await openShop(site);
    expect((await importWithImages(shop)).pendingImageCount).toBe(0);
    const { images } = await findProduct(shop, 'A');
    expect((await fetch(site.url + images[0])).headers.get('content-type')).toBe('image/jpeg');
  });

  test('a product that has a picture keeps it', async () => {
    stubFetch();
    const shop = await openShop(site);
    const { images } = await shop.addProduct({ sku: 'A', images: [await uploadImage(shop.owner)] });
    await importWithImages(shop);
    expect((await findProduct(shop, 'A')).images).toEqual(images);
  });

  test('a response that is not a picture is reported on its row', async () => {
    stubFetch(Buffer.from('<html></html>'));
    const { problemGroups } = await importWithImages(await openShop(site));
    expect(problemGroups).toMatchObject([{ reason: 'Picture not fetched', firstRow: 2, isSkipped: false }]);
  });
});

describe('the HTTP image fetcher', () => {
  const loopbackFetcher = createHttpImageFetcher(['127.0.0.1']);

  async function startServer(
    listener: RequestListener = (_request, response) => response.end('image'),
    host = '127.0.0.1',
  ) {
    const onConnection = vi.fn();
    const server = createServer(listener).on('connection', onConnection);
    onTestFinished(() => server.close().closeAllConnections());
    return { port: await listen(server, 0, host), onConnection };
  }

  const startRedirectServer = (location: string) =>
    startServer((_request, response) => response.writeHead(302, { location }).end());

  test.for([
    'http://127.0.0.1',
    'https://127.0.0.1',
    'http://localhost',
    'http://2130706433',
    'http://[::ffff:127.0.0.1]',
  ])('does not connect to %s', async (origin) => {
    const { port, onConnection } = await startServer();
    await expect(createHttpImageFetcher().fetch(`${origin}:${port}`)).rejects.toThrow('public internet');
    expect(onConnection).not.toHaveBeenCalled();
  });

  test('follows a redirect to an allowed address', async () => {
    const target = await startServer();
    const { port } = await startRedirectServer(`http://127.0.0.1:${target.port}`);
    expect(await loopbackFetcher.fetch(`http://127.0.0.1:${port}`)).toEqual(Buffer.from('image'));
  });

  // macOS has no second IPv4 loopback address.
  test.skipIf(process.platform === 'darwin')('does not follow a redirect to a private address', async () => {
    const target = await startServer(undefined, '127.0.0.2');
    const { port } = await startRedirectServer(`http://127.0.0.2:${target.port}`);
    await expect(loopbackFetcher.fetch(`http://127.0.0.1:${port}`)).rejects.toThrow('public internet');
    expect(target.onConnection).not.toHaveBeenCalled();
  });

  test('stops reading at the size limit', async () => {
    const { port } = await startServer((_request, response) => response.write(Buffer.alloc(21_000_000)));
    await expect(loopbackFetcher.fetch(`http://127.0.0.1:${port}`)).rejects.toThrow('larger than 20 MB');
  });

  test('reports an error status', async () => {
    const { port } = await startServer((_request, response) => response.writeHead(404).end());
    await expect(loopbackFetcher.fetch(`http://127.0.0.1:${port}`)).rejects.toThrow('error 404');
  });
});
