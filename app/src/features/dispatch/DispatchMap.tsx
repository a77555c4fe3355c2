import type { DispatchRider, DispatchSlot } from '@grocer/core/dispatch/api';
import type { DispatchOrder } from '@grocer/core/dispatch/draft';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { useNow } from '../../data/use-now';
import { type MapMarker, type MapRoute, MapView } from '../../ui/map/MapView';
import { getBranchMarker, getRiderMarkers, STALENESS_TICK_MS } from '../tracking/markers';
import { getRiderTone } from './run-views';

export interface DispatchMapContent {
  slot: DispatchSlot;
  riders: DispatchRider[];
  runs: { riderId: string; orders: DispatchOrder[] }[];
  unassigned: DispatchOrder[];
}

export function DispatchMap({
  slot,
  riders,
  runs,
  unassigned,
  height,
}: DispatchMapContent & { height?: number }): ReactElement {
  const now = useNow(STALENESS_TICK_MS);
  const branches = useStore().store.branches.filter(({ id }) => id === slot.branchId);
  // A position exists only during a run, so the other riders on shift are named at the branch.
  const waitingNames = riders.filter(({ shift, run }) => shift && !run).map(({ name }) => name);
  const waitingLabel = waitingNames.length > 0 && { label: waitingNames.join(', '), hideLabel: false };

  const routes = runs.map(({ riderId, orders }): MapRoute => {
    const location = riders.find((rider) => rider.riderId === riderId)?.run?.location;
    const origin = location && orders[0]?.status === 'out' ? [location] : branches;
    return { id: riderId, points: [...origin, ...orders], tone: getRiderTone(riders, riderId), dashed: true };
  });
  const markers: MapMarker[] = [
    ...branches.map((branch) => ({ ...getBranchMarker(branch), ...waitingLabel })),
    ...unassigned.map(getOrderMarker),
    ...runs.flatMap(({ riderId, orders }) =>
      orders.map((order, index) => ({
        ...getOrderMarker(order),
        text: String(index + 1),
        tone: getRiderTone(riders, riderId),
      })),
    ),
    ...riders.flatMap(({ riderId, name, run }) =>
      getRiderMarkers({ name, location: run?.location, tone: getRiderTone(riders, riderId) }, now),
    ),
  ];

  return (
    <MapView
      label="Dispatch map"
      height={height}
      markers={markers}
      routes={routes}
      fitKey={slot.slotId + slot.slotStartsAt}
    />
  );
}

function getOrderMarker({ id, number, address, lat, lng }: DispatchOrder): MapMarker {
  return { id, lat, lng, label: `#${number}, ${address}`, icon: Package, tone: 'neutral', hideLabel: true };
}
