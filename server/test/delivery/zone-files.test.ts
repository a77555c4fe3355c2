import { api } from '@grocer/core/api';
import { openShop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { site } from '../support/site';

// prettier-ignore
const [OUTER, HOLE, ISLAND] = [
  [[0, 0], [4, 0], [4, 4], [0, 4], [0, 0]],
  [[1, 1], [2, 1], [2, 2], [1, 1]],
  [[8, 8], [9, 8], [9, 9], [8, 8]],
];
const SQUARE = { type: 'Polygon', coordinates: [OUTER] };
const MULTI_PART = { type: 'MultiPolygon', coordinates: [[OUTER, HOLE], [ISLAND]] };

async function previewFile(content, fileName = 'zones.txt') {
  const { owner } = await openShop(site);
  return owner.call(api.delivery.previewZoneFile, { file: new File([content], fileName) });
}

const toFeature = (properties, geometry: unknown = SQUARE) => ({ type: 'Feature', properties, geometry });
const toGeoJson = (...features) => JSON.stringify({ type: 'FeatureCollection', features });
const toKml = (geometry) =>
  `<?xml version="1.0" encoding="UTF-8"?>
  <kml xmlns="http://www.opengis.net/kml/2.2"><Placemark><name>Süd &amp; Ost</name>${geometry}</Placemark></kml>`;

function toKmlRing(tag, ring, separator = ',') {
  const coordinates = ring.map((position) => [...position, 0].join(separator)).join('\n');
  return `<${tag}><LinearRing><coordinates>${coordinates}</coordinates></LinearRing></${tag}>`;
}

describe('GeoJSON', () => {
  test('keeps holes and parts', async () => {
    const preview = await previewFile(toGeoJson(toFeature({ NAME: 'North' }, MULTI_PART)));
    expect(preview).toEqual({ areas: [{ name: 'North', polygon: MULTI_PART }], skipped: [] });
  });

  test.each([
    ['a bare geometry', JSON.stringify(SQUARE)],
    ['a single feature', JSON.stringify(toFeature(null))],
    ['a byte order mark', `\uFEFF${toGeoJson(toFeature({}))}`],
    ['numbers written as text', JSON.stringify(SQUARE).replace(/\d/g, '"$&"')],
    ['an unclosed ring', JSON.stringify({ type: 'Polygon', coordinates: [OUTER.slice(0, -1)] })],
  ])('accepts %s', async (_description, content) => {
    const { areas } = await previewFile(content, 'Suburbs.geojson');
    expect(areas).toEqual([{ name: 'Suburbs', polygon: SQUARE }]);
  });

  test('removes control characters from a name', async () => {
    const { areas } = await previewFile(toGeoJson(toFeature({ name: 'North\tside\0' })));
    expect(areas).toMatchObject([{ name: 'North side' }]);
  });

  test('numbers repeated names', async () => {
    const { areas } = await previewFile(
      toGeoJson(toFeature({ name: 'North' }), toFeature({ name: 'north' })),
    );
    expect(areas.map(({ name }) => name)).toEqual(['North', 'north (2)']);
  });

  test.each([
    [{ type: 'Point', coordinates: [1, 1] }, /isn't an area/],
    [null, /isn't an area/],
    [{ type: 'Polygon', coordinates: [OUTER.map(([x, y]) => [x + 530_000, y + 180_000])] }, /WGS 84/],
    [{ type: 'Polygon', coordinates: ['text'] }, /damaged/],
  ])('reports an unusable feature and keeps the others: %#', async (geometry, expectedReason) => {
    const preview = await previewFile(
      toGeoJson(toFeature({ name: 'Bad' }, geometry), toFeature({ name: 'Good' })),
    );
    expect(preview).toMatchObject({
      areas: [{ name: 'Good' }],
      skipped: [{ name: 'Bad', reason: expect.stringMatching(expectedReason) }],
    });
  });
});

describe('KML', () => {
  test('keeps holes and parts', async () => {
    const geometry = `<MultiGeometry>
      <Polygon>${toKmlRing('outerBoundaryIs', OUTER)}${toKmlRing('innerBoundaryIs', HOLE)}</Polygon>
      <Polygon>${toKmlRing('outerBoundaryIs', ISLAND)}</Polygon>
    </MultiGeometry>`;
    const { areas } = await previewFile(toKml(geometry));
    expect(areas).toEqual([{ name: 'Süd & Ost', polygon: MULTI_PART }]);
  });

  test('accepts spaces after the commas in a position', async () => {
    const { areas } = await previewFile(
      toKml(`<Polygon>${toKmlRing('outerBoundaryIs', OUTER, ', ')}</Polygon>`),
    );
    expect(areas).toMatchObject([{ polygon: SQUARE }]);
  });
});

describe('an unreadable file is refused with its cause', () => {
  test.each([
    ['an empty file', '', /is empty/],
    ['a spreadsheet', 'name,fee\nNorth,3', /isn't GeoJSON or KML/],
    ['truncated GeoJSON', toGeoJson(toFeature({})).slice(0, -9), /damaged/],
    ['truncated KML', toKml('').slice(0, -18), /damaged/],
    ['Latin-1 text', Buffer.from(toKml(''), 'latin1'), /UTF-8/],
    ['no features', toGeoJson(), /no areas/],
    ['too many features', toGeoJson(...Array(301).fill(toFeature({}))), /over 300 areas/],
    ['deep nesting', toKml('<Folder>'.repeat(50) + '</Folder>'.repeat(50)), /too much in it/],
    ['too many tags', toKml('<Style/>'.repeat(60_000)), /too much in it/],
  ])('%s', async (_description, content, expectedMessage) => {
    await expect(previewFile(content)).rejects.toMatchObject({
      code: 'unreadable_file',
      message: expect.stringMatching(expectedMessage),
    });
  });

  test('a KMZ archive', async () => {
    await expect(previewFile('PK', 'zones.KMZ')).rejects.toThrow('Export the map as KML instead.');
  });
});
