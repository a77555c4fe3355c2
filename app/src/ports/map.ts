import type { Point } from '@grocer/core/addresses/point';
import type { Bounds } from '@grocer/core/delivery/zone-shape';
import type { FeatureCollection } from 'geojson';
import type { ReactElement, Ref } from 'react';

/** A MapLibre style document. Each adapter's library has its own type for the remaining fields. */
export interface MapStyle {
  version: 8;
  sources: object;
  layers: object[];
}

/** A view fixed to a position on the map. */
export interface MapAnnotation extends Point {
  id: string;
  /** The accessible name. */
  label: string;
  content: ReactElement;
  onPress?: (() => void) | undefined;
  /** Makes the annotation draggable. Called with each position during the drag. */
  onDrag?: ((point: Point) => void) | undefined;
  onDragStart?: (() => void) | undefined;
}

export interface MapCamera {
  zoomBy: (levels: number) => void;
}

export interface MapSurfaceProps {
  ref: Ref<MapCamera>;
  mapStyle: MapStyle;
  /** The camera fits these bounds on mount and whenever the object's identity changes. */
  bounds: Bounds;
  /** Drawn with `SHAPE_LAYERS`. */
  shapes: FeatureCollection;
  annotations: MapAnnotation[];
  /** Leaves one-finger drags and the mouse wheel to the enclosing scroll view. */
  cooperativeGestures: boolean;
  /** The native scale bar has no such option, and follows the device's locale. */
  scaleUnit: 'metric' | 'imperial';
  onPress: ((point: Point) => void) | undefined;
  /** The user panned or zoomed. */
  onUserMove: () => void;
  /** Called with the zoom level after each camera movement, including the first fit. */
  onZoomChange: (zoom: number) => void;
}
