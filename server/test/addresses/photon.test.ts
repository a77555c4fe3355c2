import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createPhotonGeocoder } from '../../adapters/photon-geocoder';
import { listen } from '../../src/http/listen';

/** A loopback server that responds to `/api` in the format of Photon's docs/api-v1.md. */
async function startPhoton(propertiesList, status = 200) {
  const queries: URLSearchParams[] = [];
  const features = propertiesList.map((properties) => ({
    type: 'Feature',
    properties: { osm_type: 'W', osm_id: 1, ...properties },
    geometry: { type: 'Point', coordinates: [13.4, 52.5] },
  }));
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    queries.push(searchParams);
    response.writeHead(pathname === '/api' ? status : 404).end(JSON.stringify({ features }));
  });
  const port = await listen(server, 0, '127.0.0.1');
  onTestFinished(() => void server.close());
  return { geocoder: createPhotonGeocoder(`http://127.0.0.1:${port}/`), queries };
}

test.each([
  [
    { countrycode: 'GB', housenumber: '12', street: 'Mill Lane', city: 'York', postcode: 'YO1 7HH' },
    '12 Mill Lane, York YO1 7HH',
  ],
  [
    { countrycode: 'DE', housenumber: '3', street: 'Mühlweg', city: 'Berlin', postcode: '10115' },
    'Mühlweg 3, 10115 Berlin',
  ],
  [{ name: 'Mill Lane', city: 'York' }, 'Mill Lane, York'],
])('formats an address as its country writes it: %#', async (properties, expectedAddress) => {
  const { geocoder } = await startPhoton([properties]);
  expect(await geocoder.search('mill', [])).toEqual([{ address: expectedAddress, lat: 52.5, lng: 13.4 }]);
});

test('sends the search text as one query parameter', async () => {
  const { geocoder, queries } = await startPhoton([]);
  await geocoder.search('Fox & Hound #2&limit=99', []);
  expect(queries[0].get('q')).toBe('Fox & Hound #2&limit=99');
});

test('biases the search to the centre of the branches', async () => {
  const { geocoder, queries } = await startPhoton([]);
  await geocoder.search('mill', [
    { address: 'A', lat: 50, lng: 10 },
    { address: 'B', lat: 52, lng: 14 },
  ]);
  expect(Object.fromEntries(queries[0])).toMatchObject({ lat: '51', lon: '12' });
});

test('rejects on an error status', async () => {
  const { geocoder } = await startPhoton([], 503);
  await expect(geocoder.search('mill', [])).rejects.toThrow('status 503');
});
