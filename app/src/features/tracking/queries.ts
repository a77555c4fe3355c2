import { dispatchApi, type DispatchRider } from '@grocer/core/dispatch/api';
import type { Page } from '@grocer/core/page';
import { type ActiveRider, type OrderTracking, trackingApi } from '@grocer/core/tracking/api';
import { type Query, useQuery } from '../../data/use-query';
import { RUN_QUERY_OPTIONS } from './run-query-options';

export function useOrderTracking(orderId: string): Query<OrderTracking> {
  return useQuery(trackingApi.getOrderTracking, { orderId }, RUN_QUERY_OPTIONS);
}

export function useRiders(): Query<Page<DispatchRider>> {
  return useQuery(dispatchApi.listRiders, {}, RUN_QUERY_OPTIONS);
}

export function useActiveRiders(branchId: string | undefined): Query<Page<ActiveRider>> {
  return useQuery(trackingApi.listActiveRiders, { branchId }, { refetchOn: ['runs', 'rider_locations'] });
}
