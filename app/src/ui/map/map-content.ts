import type { Point } from '@grocer/core/addresses/point';
import type { ZoneShape } from '@grocer/core/delivery/zone-shape';
import type { Feature, FeatureCollection, Geometry } from 'geojson';
import type { LucideIcon } from 'lucide-react-native';
import type { MapAnnotation } from '../../ports/map';
import type { Theme } from '../theme';
import type { Tone } from '../tokens';
import type { ShapeProperties } from './shape-layers';

interface MapItem {
  id: string;
  /** Defaults to the store's colour. */
  tone?: Tone | undefined;
}

export interface MapZone extends MapItem {
  shape: ZoneShape;
  label?: string | undefined;
}

export interface MapRoute extends MapItem {
  points: readonly Point[];
  dashed?: boolean;
}

export interface MapMarker extends MapItem, Omit<MapAnnotation, 'content'> {
  icon?: LucideIcon;
  /** One or two characters in place of the icon, such as a stop number. */
  text?: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
}

/** A control point of a shape that is being edited. */
export interface MapHandle extends Omit<MapAnnotation, 'content'> {
  kind: 'vertex' | 'selectedVertex' | 'midpoint';
}

export function getToneColor(theme: Theme, tone: Tone | undefined): string {
  if (tone === 'neutral') return theme.outline;
  return tone ? theme.tones[tone].ink : theme.accent;
}

export function toShapeCollection(
  theme: Theme,
  zones: readonly MapZone[],
  routes: readonly MapRoute[],
): FeatureCollection {
  function toFeature(geometry: Geometry, kind: ShapeProperties['kind'], tone: Tone | undefined): Feature {
    return { type: 'Feature', geometry, properties: { kind, color: getToneColor(theme, tone) } };
  }
  const zoneFeatures = zones.map(({ shape, tone }) => toFeature(shape, 'zone', tone));
  const routeFeatures = routes
    .filter(({ points }) => points.length >= 2)
    .map(({ points, dashed, tone }) => {
      const coordinates = points.map(({ lat, lng }) => [lng, lat]);
      return toFeature({ type: 'LineString', coordinates }, dashed ? 'dashedRoute' : 'route', tone);
    });
  return { type: 'FeatureCollection', features: [...zoneFeatures, ...routeFeatures] };
}
