import type { Point } from '@grocer/core/addresses/point';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactElement, use, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoreContext } from '../../data/current-store';
import type { MapCamera } from '../../ports/map';
import { usePorts } from '../../ports/ports';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { useTheme } from '../theme';
import { space } from '../tokens';
import { createAnnotations } from './create-annotations';
import {
  type MapHandle,
  type MapMarker,
  type MapRoute,
  type MapZone,
  toShapeCollection,
} from './map-content';
import { HandleSymbol, MapCaption } from './MapSymbols';
import { useCameraBounds } from './use-camera-bounds';
import { useMapStyle } from './use-map-style';
import { getExtent } from './zone-geometry';

export interface InteractiveMapProps {
  zones?: readonly MapZone[] | undefined;
  routes?: readonly MapRoute[] | undefined;
  markers?: readonly MapMarker[] | undefined;
  handles?: readonly MapHandle[] | undefined;
  /** The points to keep in view. Defaults to those of every zone, route and marker. */
  fit?: readonly Point[] | undefined;
  /** Changing it fits the view again, even after the user has moved the map. */
  fitKey?: string | undefined;
  onPress?: ((point: Point) => void) | undefined;
  cooperativeGestures: boolean;
}

/** Assumed until the map reports its zoom level. */
const STREET_ZOOM = 16;
const EMPTY: readonly never[] = [];

export function InteractiveMap({
  zones = EMPTY,
  routes = EMPTY,
  markers = EMPTY,
  handles = EMPTY,
  fit,
  fitKey = '',
  onPress,
  cooperativeGestures,
}: InteractiveMapProps): ReactElement {
  const { MapSurface } = usePorts();
  const theme = useTheme();
  // There is no store yet on the Create store screen.
  const distanceUnit = use(StoreContext)?.store.units.distance;
  const cameraRef = useRef<MapCamera>(null);
  const [zoom, setZoom] = useState(STREET_ZOOM);
  const { mapStyle, isUnavailable } = useMapStyle();
  const shapes = useMemo(() => toShapeCollection(theme, zones, routes), [theme, zones, routes]);
  const zoneExtents = useMemo(() => zones.flatMap(({ shape }) => getExtent(shape)), [zones]);

  const fitPoints = fit ?? [...zoneExtents, ...routes.flatMap(({ points }) => points), ...markers];
  // The view of an empty map contains every point, so the first content must force a fit.
  const camera = useCameraBounds(fitPoints, fitPoints.length === 0 ? 'empty' : `content:${fitKey}`);

  function zoomBy(levels: number): void {
    cameraRef.current?.zoomBy(levels);
    camera.markMovedByUser();
  }

  return (
    <>
      <MapSurface
        ref={cameraRef}
        mapStyle={mapStyle}
        bounds={camera.bounds}
        shapes={shapes}
        annotations={[
          ...createAnnotations(markers, zones, zoom, theme),
          ...handles.map((handle) => ({ ...handle, content: <HandleSymbol kind={handle.kind} /> })),
        ]}
        cooperativeGestures={cooperativeGestures}
        scaleUnit={distanceUnit === 'mi' ? 'imperial' : 'metric'}
        onPress={onPress}
        onUserMove={camera.markMovedByUser}
        onZoomChange={setZoom}
      />
      <Stack gap="xs" style={styles.controls}>
        {!cooperativeGestures && (
          <>
            <Button label="Zoom in" kind="secondary" icon={Plus} iconOnly onPress={() => zoomBy(1)} />
            <Button label="Zoom out" kind="secondary" icon={Minus} iconOnly onPress={() => zoomBy(-1)} />
          </>
        )}
        {camera.isMovedByUser && (
          <Button label="Recentre the map" kind="secondary" icon={Scan} iconOnly onPress={camera.refit} />
        )}
      </Stack>
      {isUnavailable && (
        <View style={styles.notice}>
          <MapCaption text="Streets unavailable" color={theme.muted} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: space.sm, right: space.sm },
  notice: { position: 'absolute', bottom: space.sm, left: space.sm, pointerEvents: 'none' },
});
