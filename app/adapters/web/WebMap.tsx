import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';
import type { Point } from '@grocer/core/addresses/point';
import { toBoundingBox } from '@grocer/core/delivery/zone-shape';
import {
  Layer,
  Map as MapLibreMap,
  type MapRef,
  Marker,
  ScaleControl,
  Source,
  type StyleSpecification,
} from '@vis.gl/react-maplibre';
import * as maplibre from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import {
  type CSSProperties,
  type KeyboardEvent,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { MapAnnotation, MapSurfaceProps } from '../../src/ports/map';
import { CAMERA_PADDING, SHAPE_LAYERS } from '../../src/ui/map/shape-layers';

const FILL: CSSProperties = { position: 'absolute', inset: 0, isolation: 'isolate' };
const UNSTYLED_BUTTON: CSSProperties = {
  display: 'block',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
};

export function WebMap({
  ref,
  mapStyle,
  bounds,
  shapes,
  annotations,
  cooperativeGestures,
  scaleUnit,
  onPress,
  onUserMove,
  onZoomChange,
}: MapSurfaceProps): ReactElement {
  const [map, setMap] = useState<MapRef | null>(null);
  const { showBoundary } = useErrorBoundary();

  useImperativeHandle(ref, () => ({
    zoomBy: (levels) => map?.zoomTo(map.getZoom() + levels, { duration: 200 }),
  }));
  useEffect(() => {
    map?.fitBounds(toBoundingBox(bounds), { padding: CAMERA_PADDING, animate: false });
  }, [map, bounds]);

  /** The keyboard equivalent of a tap: the arrow keys pan the canvas, and Enter presses its centre. */
  function pressCenterOnEnter({ key, target }: KeyboardEvent): void {
    if (key === 'Enter' && target === map?.getCanvas()) onPress?.(toPoint(map.getCenter()));
  }

  return (
    <div style={FILL} onKeyDown={pressCenterOnEnter}>
      <MapLibreMap
        ref={setMap}
        mapLib={maplibre}
        workerUrl={workerUrl}
        mapStyle={mapStyle as StyleSpecification}
        initialViewState={{ bounds: toBoundingBox(bounds), fitBoundsOptions: { padding: CAMERA_PADDING } }}
        cooperativeGestures={cooperativeGestures}
        doubleClickZoom={!onPress}
        attributionControl={{ compact: true }}
        dragRotate={false}
        maxPitch={0}
        fadeDuration={0}
        cursor={onPress && 'crosshair'}
        onLoad={({ target }) => target.touchZoomRotate.disableRotation()}
        onClick={({ lngLat }) => onPress?.(toPoint(lngLat))}
        onMoveEnd={({ originalEvent, viewState }) => {
          onZoomChange(viewState.zoom);
          if (originalEvent) onUserMove();
        }}
        // An event with no target is a failed start, as without WebGL. Tile errors leave the map usable.
        onError={({ target, error }) => target ?? showBoundary(error)}
      >
        <ScaleControl position="top-left" unit={scaleUnit} />
        <Source id="shapes" type="geojson" data={shapes}>
          {SHAPE_LAYERS.map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </Source>
        {annotations.map((annotation, index) => (
          <Annotation key={annotation.id} annotation={annotation} zIndex={index} />
        ))}
      </MapLibreMap>
    </div>
  );
}

function Annotation({ annotation, zIndex }: { annotation: MapAnnotation; zIndex: number }): ReactElement {
  const { lat, lng, label, content, onPress, onDrag, onDragStart } = annotation;
  return (
    <Marker
      latitude={lat}
      longitude={lng}
      style={{ zIndex }}
      draggable={Boolean(onDrag)}
      onDragStart={() => onDragStart?.()}
      onDrag={({ lngLat }) => onDrag?.(toPoint(lngLat))}
      onClick={({ originalEvent }) => {
        if (onPress ?? onDrag) originalEvent.stopPropagation();
        onPress?.();
      }}
    >
      {onPress ? (
        <button type="button" aria-label={label} style={UNSTYLED_BUTTON}>
          {content}
        </button>
      ) : (
        <div role="img" aria-label={label}>
          {content}
        </div>
      )}
    </Marker>
  );
}

/** Wraps the longitude, which exceeds ±180 on a repeated copy of the world. */
function toPoint(lngLat: maplibre.LngLat): Point {
  const { lat, lng } = lngLat.wrap();
  return { lat, lng };
}
