import type { Stop } from '@grocer/core/riders/api';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { useNow } from '../../data/use-now';
import { MapView } from '../../ui/map/MapView';
import { getBranchMarker, getDoorMarkers, getRiderMarkers, STALENESS_TICK_MS } from '../tracking/markers';
import { useSharingState } from './sharing-state';

const MAP_HEIGHT = 240;

/** The rider's own position, the branch, and `stops` joined in visiting order. */
export function StopsMap({ stops }: { stops: Stop[] }): ReactElement {
  const location = useSharingState((state) => state.location);
  const riderMarkers = getRiderMarkers({ name: 'You', location }, useNow(STALENESS_TICK_MS));
  const branchMarkers = useStore()
    .store.branches.filter(({ id }) => id === stops[0]?.order.branchId)
    .map(getBranchMarker);
  const doorMarkers = stops
    .flatMap(({ order }) => getDoorMarkers(order))
    .map((marker, index) => (stops.length > 1 ? { ...marker, text: String(index + 1) } : marker));
  const origin = location ? riderMarkers : branchMarkers;

  return (
    <MapView
      label={stops.length > 1 ? 'Map of the stops' : 'Map of the stop'}
      height={MAP_HEIGHT}
      markers={[...branchMarkers, ...doorMarkers, ...riderMarkers]}
      routes={[{ id: 'run', points: [...origin, ...doorMarkers], tone: 'blue', dashed: true }]}
    />
  );
}
