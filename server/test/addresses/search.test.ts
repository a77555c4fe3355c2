import { api } from '@grocer/core/api';
import { signIn } from '@grocer/dev/fixtures/person';
import { HOME } from '@grocer/dev/fixtures/places';
import { openShop } from '@grocer/dev/fixtures/shop';
import { expect, test, vi } from 'vitest';
import { site } from '../support/site';

test('a user with no store can search', async () => {
  const user = await signIn(site);
  expect(await user.call(api.addresses.search, { q: 'orchard 12' })).toEqual({
    items: [HOME],
    searchAvailable: true,
  });
});

test("a store's search finds its branch addresses", async () => {
  const place = { address: '4 Quayside', lat: 51.5, lng: -0.11 };
  const shop = await openShop(site, { store: { branch: { name: 'Quay', ...place } } });
  const { items } = await shop.customer.call(api.addresses.searchNearStore, { q: 'quay' });
  expect(items).toEqual([place]);
});

test('a geocoder failure reports search as unavailable', async () => {
  const user = await signIn(site);
  vi.spyOn(site.server.services.geocoder, 'search').mockRejectedValueOnce(new Error('Connection refused'));
  expect(await user.call(api.addresses.search, { q: 'orchard' })).toEqual({
    items: [],
    searchAvailable: false,
  });
});

test('a user is limited to 60 searches a minute', async () => {
  const user = await signIn(site);
  const searchPlaces = () => user.call(api.addresses.search, { q: 'orchard' });
  await Promise.all(Array.from({ length: 60 }, searchPlaces));
  await expect(searchPlaces()).rejects.toMatchObject({ code: 'rate_limited' });
});
