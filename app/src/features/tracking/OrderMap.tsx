import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { useNow } from '../../data/use-now';
import { Card } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { MapView } from '../../ui/map/MapView';
import { Skeleton } from '../../ui/Skeleton';
import { ArrivalSummary } from './ArrivalSummary';
import { getBranchMarker, getDoorMarkers, getRiderMarkers, STALENESS_TICK_MS } from './markers';
import { useOrderTracking } from './queries';

const MAP_HEIGHT = 260;

/** The live map and expected time of an order that is out for delivery. Other orders render nothing. */
export function OrderMap({ order }: { order: Order }): ReactElement | null {
  const isOnItsWay = order.status === 'out' && order.failedAttemptReason === null;
  return isOnItsWay ? <DeliveryMapCard order={order} mapHeight={MAP_HEIGHT} /> : null;
}

/** Without `mapHeight`, the card fills its parent. */
export function DeliveryMapCard({ order, mapHeight }: { order: Order; mapHeight?: number }): ReactElement {
  const query = useOrderTracking(order.id);
  const now = useNow(STALENESS_TICK_MS);
  const branches = useStore().store.branches.filter(({ id }) => id === order.branchId);
  const name = order.riderName ?? 'The rider';
  const markers = [
    ...branches.map(getBranchMarker),
    ...getDoorMarkers(order),
    ...getRiderMarkers({ name, location: query.data?.run?.location }, now),
  ];

  return (
    <Card pad="md" fill={mapHeight === undefined}>
      {order.status === 'out' && (
        <Loaded query={query} skeleton={<Skeleton rows={1} height={54} />}>
          {({ run }) => <ArrivalSummary riderName={name} progress={run} now={now} />}
        </Loaded>
      )}
      <MapView label="Delivery map" height={mapHeight} markers={markers} />
    </Card>
  );
}
