import type { Point } from '@grocer/core/addresses/point';
import { toBoundingBox } from '@grocer/core/delivery/zone-shape';
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  type LngLat,
  Map as MapLibreMap,
  type MapRef,
  Marker,
  type StyleSpecification,
  ViewAnnotation,
  type ViewAnnotationRef,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import type { MapAnnotation, MapSurfaceProps } from '../../src/ports/map';
import { CAMERA_PADDING, SHAPE_LAYERS } from '../../src/ui/map/shape-layers';

const CAMERA_ANIMATION = { duration: 200, easing: 'ease' } as const;

export function PhoneMap({
  ref,
  mapStyle,
  bounds,
  shapes,
  annotations,
  cooperativeGestures,
  onPress,
  onUserMove,
  onZoomChange,
}: MapSurfaceProps): ReactElement {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  async function zoomBy(levels: number): Promise<void> {
    const zoom = await mapRef.current?.getZoom();
    if (zoom !== undefined) cameraRef.current?.zoomTo(zoom + levels, CAMERA_ANIMATION);
  }
  useImperativeHandle(ref, () => ({ zoomBy: (levels) => void zoomBy(levels) }));

  useEffect(() => {
    // The camera's methods throw until the native map has loaded.
    if (!isLoaded) return;
    cameraRef.current?.fitBounds(toBoundingBox(bounds), { padding: CAMERA_PADDING, ...CAMERA_ANIMATION });
  }, [isLoaded, bounds]);

  return (
    <MapLibreMap
      ref={mapRef}
      mapStyle={mapStyle as StyleSpecification}
      // A SurfaceView is not clipped by its parent's rounded corners.
      androidView="texture"
      dragPan={!cooperativeGestures}
      doubleTapZoom={!onPress}
      touchRotate={false}
      touchPitch={false}
      logo={false}
      attribution
      attributionPosition={{ bottom: 8, right: 8 }}
      scaleBar
      scaleBarPosition={{ top: 8, left: 8 }}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onPress={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent }) => {
        onZoomChange(nativeEvent.zoom);
        if (nativeEvent.userInteraction) onUserMove();
      }}
    >
      <Camera ref={cameraRef} initialViewState={{ bounds: toBoundingBox(bounds), padding: CAMERA_PADDING }} />
      <GeoJSONSource id="shapes" data={shapes}>
        {SHAPE_LAYERS.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {annotations.map((annotation) => (
        <Annotation key={annotation.id} {...annotation} />
      ))}
    </MapLibreMap>
  );
}

function Annotation({
  id,
  lat,
  lng,
  label,
  content,
  onPress,
  onDrag,
  onDragStart,
}: MapAnnotation): ReactElement {
  const annotationRef = useRef<ViewAnnotationRef>(null);
  const [hasLayout, setHasLayout] = useState(false);

  // Android draws a draggable annotation as a bitmap, which must be redrawn when its state, and so its
  // label, changes. Redrawing a view that has no size yet throws a native exception.
  useEffect(() => {
    if (hasLayout) annotationRef.current?.refresh();
  }, [hasLayout, label]);

  /** A press on a non-interactive annotation bubbles to the map. */
  function handlePress(event: { stopPropagation: () => void }): void {
    if (onPress ?? onDrag) event.stopPropagation();
    onPress?.();
  }

  const view = (
    <View
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onAccessibilityTap={onPress}
      onLayout={() => setHasLayout(true)}
    >
      {content}
    </View>
  );
  if (!onDrag) {
    return (
      <Marker id={id} lngLat={[lng, lat]} onPress={handlePress}>
        {view}
      </Marker>
    );
  }
  return (
    <ViewAnnotation
      ref={annotationRef}
      id={id}
      lngLat={[lng, lat]}
      draggable
      onPress={handlePress}
      onDragStart={() => onDragStart?.()}
      onDrag={({ nativeEvent }) => onDrag(toPoint(nativeEvent.lngLat))}
      onDragEnd={({ nativeEvent }) => onDrag(toPoint(nativeEvent.lngLat))}
    >
      {view}
    </ViewAnnotation>
  );
}

function toPoint([lng, lat]: LngLat): Point {
  return { lat, lng };
}
