type PropertyLookup = ['get', string];
type KindFilter = ['==', PropertyLookup, string];

const getProperty = (name: keyof ShapeProperties): PropertyLookup => ['get', name];
const matchKind = (kind: ShapeProperties['kind']): KindFilter => ['==', getProperty('kind'), kind];

/** The properties of each GeoJSON feature that `SHAPE_LAYERS` draws. */
export interface ShapeProperties {
  kind: 'zone' | 'route' | 'dashedRoute';
  color: string;
}

/** MapLibre layer specifications, shared by the phone and web adapters. */
export const SHAPE_LAYERS = [
  {
    id: 'zone-fill',
    type: 'fill' as const,
    filter: matchKind('zone'),
    paint: { 'fill-color': getProperty('color'), 'fill-opacity': 0.16 },
  },
  {
    id: 'zone-outline',
    type: 'line' as const,
    filter: matchKind('zone'),
    layout: { 'line-join': 'round' as const },
    paint: { 'line-color': getProperty('color'), 'line-width': 2 },
  },
  {
    id: 'route',
    type: 'line' as const,
    filter: matchKind('route'),
    layout: { 'line-join': 'round' as const },
    paint: { 'line-color': getProperty('color'), 'line-width': 4 },
  },
  {
    id: 'dashed-route',
    type: 'line' as const,
    filter: matchKind('dashedRoute'),
    paint: { 'line-color': getProperty('color'), 'line-width': 3, 'line-dasharray': [2, 1.5] },
  },
];

/** The space in points around fitted bounds, which keeps markers and their captions in view. */
export const CAMERA_PADDING = { top: 40, right: 56, bottom: 52, left: 56 };
