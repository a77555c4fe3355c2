import { api } from '@grocer/core/api';
import { openShop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { normalizeClientAddress } from '../../src/access/client-address';
import { site } from '../support/site';

const shop = await openShop(site);
const storeUrl = `${site.url}/api/v1/stores/${shop.store.id}`;
const Authorization = `Bearer ${shop.owner.token}`;

describe('compression', async () => {
  const policies = { terms: 'We deliver.'.repeat(1000), privacyNotice: '' };
  await shop.owner.call(api.stores.updatePolicies, policies);

  test.for([
    ['gzip, deflate, br', 'gzip'],
    ['br;q=1, GZIP;q=0.5', 'gzip'],
    ['gzip;q=0', null],
    ['identity', null],
    ['br', null],
  ])('Accept-Encoding "%s" gets Content-Encoding %s', async ([acceptEncoding, expectedEncoding]) => {
    const response = await fetch(`${storeUrl}/policies`, { headers: { 'Accept-Encoding': acceptEncoding } });
    expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
    expect(await response.json()).toMatchObject(policies);
  });

  test('a short response is not compressed', async () => {
    expect((await shop.owner.send(api.wallet.get, {})).headers.get('Content-Encoding')).toBeNull();
  });

  test('a text download is compressed', async () => {
    const response = await shop.owner.send(api.shop.getPoster, {});
    expect(response.headers.get('Content-Encoding')).toBe('gzip');
    expect(await response.text()).toContain(shop.store.code);
  });
});

describe('a chunked body', () => {
  const sendChunked = (fields: object) =>
    fetch(storeUrl, {
      method: 'PATCH',
      headers: { Authorization },
      body: new Blob([JSON.stringify(fields)]).stream(),
      duplex: 'half',
    });

  test('is accepted within the limit', async () => {
    expect(await (await sendChunked({ name: 'Chunky' })).json()).toMatchObject({ name: 'Chunky' });
  });

  test('is refused beyond the limit', async () => {
    expect((await sendChunked({ name: 'Chunky', padding: 'x'.repeat(250_000) })).status).toBe(413);
  });
});

test('a large body with invalid values is refused without listing them', async () => {
  const polygon = { type: 'Polygon', coordinates: [Array(1_000_000).fill(0)] };
  await expect(
    shop.owner.call(api.delivery.updateZone, { zoneId: shop.zone.id, polygon }),
  ).rejects.toMatchObject({
    code: 'invalid_input',
    field: undefined,
  });
});

test('a large body with out-of-range values is refused without listing them', async () => {
  const polygon = { type: 'Polygon', coordinates: [Array.from({ length: 400_000 }, () => [999, 999])] };
  await expect(
    shop.owner.call(api.delivery.updateZone, { zoneId: shop.zone.id, polygon }),
  ).rejects.toMatchObject({
    code: 'invalid_input',
    field: undefined,
  });
});

test('responses are not cached, sniffed or framed', async () => {
  const { headers } = await fetch(`${site.url}/api/v1/unknown`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  });
});

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2::'],
  ['2001:DB8:1:2::9', '2001:db8:1:2::'],
  ['::1', '::1'],
])('the client address %s is rate-limited as %s', (address, expectedAddress) => {
  expect(normalizeClientAddress(address)).toBe(expectedAddress);
});
