import { type Deliveries, ridersApi } from '@grocer/core/riders/api';
import { RIDERS } from '@grocer/core/team/roles';
import { trackingApi } from '@grocer/core/tracking/api';
import { useStore } from '../../data/current-store';
import { type Action, useAction } from '../../data/use-action';
import { type Query, useQuery } from '../../data/use-query';
import { RUN_QUERY_OPTIONS } from '../tracking/run-query-options';

export function useDeliveries(): Query<Deliveries> {
  return useQuery(ridersApi.getDeliveries, {}, RUN_QUERY_OPTIONS);
}

/** Shares the cache entry of `useDeliveries`, but does not refetch on every order event. */
export function useIsRunOnThisDevice(): boolean {
  const canRide = RIDERS.includes(useStore().role);
  const { data } = useQuery(ridersApi.getDeliveries, canRide ? {} : null, { refetchOn: ['runs'] });
  return data?.run?.isOnThisDevice ?? false;
}

export function useStartRun(): Action<typeof ridersApi.startRun> {
  return useAction(ridersApi.startRun, ['orders', 'runs']);
}

export function useEndRun(): Action<typeof ridersApi.endRun> {
  return useAction(ridersApi.endRun, ['runs']);
}

export function useMarkSeen(): Action<typeof ridersApi.markSeen> {
  return useAction(ridersApi.markSeen);
}

export function useReportLocation(): Action<typeof trackingApi.reportLocation> {
  return useAction(trackingApi.reportLocation);
}
