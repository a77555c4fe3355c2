import type { Point } from '@grocer/core/addresses/point';
import { boundsOf, shapeCorners } from '@grocer/core/delivery/zone-shape';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapAnnotation, MapCamera } from '../../ports/map';
import { usePorts } from '../../ports/ports';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { type Theme, useTheme } from '../theme';
import { space } from '../tokens';
import {
  getToneColor,
  type MapHandle,
  type MapMarker,
  type MapRoute,
  type MapZone,
  toShapeCollection,
} from './map-content';
import { HandleSymbol, MapCaption, MarkerSymbol } from './MapSymbols';
import { useCameraBounds } from './use-camera-bounds';
import { useMapStyle } from './use-map-style';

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
  const cameraRef = useRef<MapCamera>(null);
  const { mapStyle, isUnavailable } = useMapStyle();
  const shapes = useMemo(() => toShapeCollection(theme, zones, routes), [theme, zones, routes]);
  const zoneCaptions = useMemo(() => zones.flatMap((zone) => toZoneCaption(theme, zone)), [theme, zones]);
  const zoneExtents = useMemo(() => zones.flatMap(getExtent), [zones]);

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
          ...zoneCaptions,
          ...markers.map((marker) => ({ ...marker, content: <MarkerSymbol marker={marker} /> })),
          ...handles.map((handle) => ({ ...handle, content: <HandleSymbol kind={handle.kind} /> })),
        ]}
        cooperativeGestures={cooperativeGestures}
        onPress={onPress}
        onUserMove={camera.markMovedByUser}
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

/** The south-west and north-east corners of the zone's bounding box. */
function getExtent({ shape }: MapZone): [Point, Point] {
  const { west, south, east, north } = boundsOf(shapeCorners(shape));
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

function toZoneCaption(theme: Theme, zone: MapZone): MapAnnotation[] {
  if (!zone.label) return [];
  const [southWest, northEast] = getExtent(zone);
  // Above the centre, where a branch's marker often is.
  const lat = southWest.lat + 0.7 * (northEast.lat - southWest.lat);
  const lng = (southWest.lng + northEast.lng) / 2;
  const content = <MapCaption text={zone.label} color={getToneColor(theme, zone.tone)} />;
  return [{ id: `zone-${zone.id}`, label: zone.label, lat, lng, content }];
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: space.sm, right: space.sm },
  notice: { position: 'absolute', bottom: space.sm, left: space.sm, pointerEvents: 'none' },
});
