import type { Point } from '@grocer/core/addresses/point';
import { boundsOf, shapeContains, shapeCorners, type ZoneShape } from '@grocer/core/delivery/zone-shape';

/** The south-west and north-east corners of the shape's bounding box. */
export function getExtent(shape: ZoneShape): [Point, Point] {
  const { west, south, east, north } = boundsOf(shapeCorners(shape));
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** The centre of the shape's bounding box, moved north or south to clear the first marker inside the shape. */
export function getCaptionPosition(shape: ZoneShape, markers: readonly Point[]): Point {
  const [southWest, northEast] = getExtent(shape);
  const center = { lat: (southWest.lat + northEast.lat) / 2, lng: (southWest.lng + northEast.lng) / 2 };
  const marker = markers.find((point) => shapeContains(shape, point));
  if (!marker) return center;
  const farEdgeLat = marker.lat > center.lat ? southWest.lat : northEast.lat;
  return { lat: (marker.lat + farEdgeLat) / 2, lng: center.lng };
}
