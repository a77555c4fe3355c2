import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createOsrmRouter } from '../../adapters/osrm-router';
import { getTravelTimes } from '../../src/features/tracking/get-travel-times';
import { listen } from '../../src/http/listen';

const ISLAND_LATITUDE = 1;
const MAP_EDGE_LATITUDE = 2;

/** Eastward travel takes 100 s for each 0.01 degrees of longitude, and westward travel twice as long. */
function getDuration([fromLng, fromLat], [toLng, toLat]) {
  if ((fromLat === ISLAND_LATITUDE) !== (toLat === ISLAND_LATITUDE)) return null;
  return Math.round(Math.abs(toLng - fromLng) * 10_000) * (toLng < fromLng ? 2 : 1);
}

/** Follows the table service in OSRM's docs/http.md, with its default size limit. */
function getTableResponse(url: URL) {
  const coordinates = /^\/table\/v1\/\w+\/(.+)$/.exec(url.pathname)?.[1];
  if (!coordinates) return { code: 'InvalidUrl' };
  const points = coordinates.split(';').map((pair) => pair.split(',').map(Number));
  const [sources, destinations] = ['sources', 'destinations'].map((name) =>
    url.searchParams
      .get(name)
      .split(';')
      .map((index) => points[index]),
  );
  const radiuses = url.searchParams.get('radiuses')?.split(';');
  if (radiuses && radiuses.length !== points.length) return { code: 'InvalidOptions' };
  if (sources.length * destinations.length > 10_000) return { code: 'TooBig' };
  if (radiuses && points.some(([, lat]) => lat > MAP_EDGE_LATITUDE)) return { code: 'NoSegment' };
  return { code: 'Ok', durations: sources.map((from) => destinations.map((to) => getDuration(from, to))) };
}

async function startOsrmStandIn() {
  const server = createServer((request, response) => {
    const body = getTableResponse(new URL(request.url, 'http://127.0.0.1'));
    response.writeHead(body.code === 'Ok' ? 200 : 400).end(JSON.stringify(body));
  });
  onTestFinished(() => server.close().closeAllConnections());
  return createOsrmRouter(`http://127.0.0.1:${await listen(server, 0, '127.0.0.1')}/`);
}

async function getTimes(points) {
  const ctx: any = {
    roadRouter: await startOsrmStandIn(),
    store: { ridingSpeedKmh: 36, stopMinutes: 4 },
    log: { warn() {} },
  };
  return getTravelTimes(ctx, points);
}

const WEST = { lat: 0, lng: 0 };
const EAST = { lat: 0, lng: 0.01 };

test('road times keep their direction and are not labelled as estimates', async () => {
  expect(await getTimes([WEST, EAST])).toMatchObject({
    seconds: [
      [0, 100],
      [200, 0],
    ],
    isEstimate: false,
  });
});

test('a table beyond the size limit is fetched in blocks', async () => {
  const points = Array.from({ length: 230 }, (_value, index) => ({ lat: 0, lng: index / 1000 }));
  const expected = points.map((from) => points.map((to) => getDuration([from.lng, 0], [to.lng, 0])));

  expect(await (await startOsrmStandIn()).getDurations(points)).toEqual(expected);
});

test('a pair with no road is estimated instead of becoming 0', async () => {
  const { seconds, isEstimate } = await getTimes([WEST, EAST, { lat: ISLAND_LATITUDE, lng: 0 }]);
  // One degree of latitude is 111.2 km, and 36 km/h is 10 m/s.
  expect([seconds[0], isEstimate]).toEqual([[0, 100, 11_120], true]);
});

test('an error response is rejected with its code', async () => {
  const router = await startOsrmStandIn();
  await expect(router.getDurations([WEST, { lat: 3, lng: 0 }])).rejects.toThrow('NoSegment');
});

test('every time is estimated when the router fails', async () => {
  const { seconds, isEstimate } = await getTimes([WEST, EAST, { lat: 3, lng: 0 }]);
  expect([seconds[0][1], isEstimate]).toEqual([111, true]);
});
