import type { Point } from '@grocer/core/addresses/point';
import { Hono } from 'hono';
import { NAMED_STREETS, TOWN, warpPoint } from './town';

const PALETTES = {
  light: { land: '#efebe3', park: '#d5e6c8', water: '#bcd8ea', street: '#ffffff', label: '#7a7267' },
  dark: { land: '#24211e', park: '#222e22', water: '#1c2b38', street: '#3b3631', label: '#9a9285' },
};

const BLOCK = { lat: 0.0025, lng: 0.004 };
const BRIDGE_LONGITUDES = [-0.132, -0.1, -0.076, -0.044];
const PARKS: Point[] = [
  { lat: 51.505, lng: -0.116 },
  { lat: 51.49, lng: -0.088 },
  { lat: 51.475, lng: -0.108 },
  { lat: 51.47, lng: -0.06 },
  { lat: 51.4975, lng: -0.06 },
  { lat: 51.455, lng: -0.084 },
];

/** MapLibre styles of the fictional town, with their data inline, so that maps need no tile server. */
export function createMapStyleRoutes(): Hono {
  return new Hono()
    .get('/light', (c) => c.json(buildStyle(PALETTES.light)))
    .get('/dark', (c) => c.json(buildStyle(PALETTES.dark)));
}

function buildStyle({ land, park, water, street, label }: typeof PALETTES.light): object {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: buildSources(),
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': land } },
      buildLineLayer('sideStreets', street, 7),
      { id: 'parks', type: 'fill', source: 'parks', paint: { 'fill-color': park } },
      buildLineLayer('river', water, 200),
      buildLineLayer('mainStreets', street, 18),
      {
        id: 'streetNames',
        type: 'symbol',
        source: 'mainStreets',
        minzoom: 12.5,
        layout: { 'symbol-placement': 'line', 'text-field': ['get', 'name'], 'text-size': 11 },
        paint: { 'text-color': label, 'text-halo-color': street, 'text-halo-width': 1.5 },
      },
    ],
  };
}

function buildLineLayer(source: string, color: string, widthAtZoom16: number): object {
  const width = [
    'interpolate',
    ['exponential', 1.8],
    ['zoom'],
    10,
    0.5 + widthAtZoom16 / 50,
    16,
    widthAtZoom16,
  ];
  return {
    id: source,
    type: 'line',
    source,
    layout: { 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

function buildSources(): object {
  const latitudes = buildRange(TOWN.south, TOWN.north, BLOCK.lat);
  const longitudes = buildRange(TOWN.west, TOWN.east, BLOCK.lng);
  const getParallel = (lat: number): Point[] => longitudes.map((lng) => ({ lat, lng }));
  const getMeridian = (lng: number): Point[] => latitudes.map((lat) => ({ lat, lng }));
  const grid = [...latitudes.map(getParallel), ...longitudes.map(getMeridian)];
  const river = longitudes.map((lng) => ({ lat: 51.5145 + 0.003 * Math.sin(lng * 110), lng }));

  return {
    sideStreets: toSource(grid.flatMap(splitWithGaps).map((points) => toLine(points))),
    mainStreets: toSource([
      ...NAMED_STREETS.map(({ name, lat }) => toLine(getParallel(lat), name)),
      ...BRIDGE_LONGITUDES.map((lng) => toLine(getMeridian(lng))),
    ]),
    river: toSource([toLine(river)]),
    parks: toSource(PARKS.map(toPark)),
  };
}

/** Cuts a grid line into streets of 2 to 6 blocks, depending on `lineIndex`, with a one-block gap between them. */
function splitWithGaps(points: Point[], lineIndex: number): Point[][] {
  const pointsPerStreet = 3 + ((lineIndex * 3) % 5);
  return Array.from({ length: Math.floor(points.length / pointsPerStreet) }, (_, index) =>
    points.slice(index * pointsPerStreet, (index + 1) * pointsPerStreet),
  );
}

function buildRange(start: number, end: number, step: number): number[] {
  return Array.from({ length: Math.round((end - start) / step) + 1 }, (_, index) => start + index * step);
}

function toSource(features: object[]): object {
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}

function toLine(points: Point[], name?: string): object {
  const geometry = { type: 'LineString', coordinates: toPositions(points) };
  return { type: 'Feature', properties: { name }, geometry };
}

function toPark({ lat, lng }: Point): object {
  const [north, east] = [lat + BLOCK.lat, lng + 2 * BLOCK.lng];
  const ring = [
    { lat, lng },
    { lat, lng: east },
    { lat: north, lng: east },
    { lat: north, lng },
    { lat, lng },
  ];
  return { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates: [toPositions(ring)] } };
}

function toPositions(points: Point[]): number[][] {
  return points.map(warpPoint).map(({ lat, lng }) => [lng, lat]);
}
