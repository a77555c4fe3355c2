import type { Workflow } from '@grocer/core/orders/status';
import type { Stop } from '@grocer/core/riders/api';
import { isReadyToDepart } from '@grocer/core/riders/departure';

export interface StopGroups {
  /** Out for delivery. */
  carried: Stop[];
  /** Would go out with the next Start run. */
  ready: Stop[];
  unpacked: Stop[];
}

export function groupStops(stops: Stop[], workflow: Workflow): StopGroups {
  const isCarried = ({ order }: Stop): boolean => order.status === 'out';
  const isReady = ({ order }: Stop): boolean => isReadyToDepart(order, workflow);
  return {
    carried: stops.filter(isCarried),
    ready: stops.filter(isReady),
    unpacked: stops.filter((stop) => !isCarried(stop) && !isReady(stop)),
  };
}
