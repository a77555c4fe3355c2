import { dispatchApi, type DispatchRider } from '@grocer/core/dispatch/api';
import type { Page } from '@grocer/core/page';
import { type ActiveRider, type OrderTracking, trackingApi } from '@grocer/core/tracking/api';
import { type Query, useQuery } from '../../data/use-query';
import { FOLLOW_RUNS } from './follow-runs';

export function useOrderTracking(orderId: string): Query<OrderTracking> {
  return useQuery(trackingApi.getOrderTracking, { orderId }, FOLLOW_RUNS);
}

export function useRiders(): Query<Page<DispatchRider>> {
  return useQuery(dispatchApi.listRiders, {}, FOLLOW_RUNS);
}

export function useActiveRiders(branchId: string | undefined): Query<Page<ActiveRider>> {
  return useQuery(trackingApi.listActiveRiders, { branchId }, { refetchOn: ['runs', 'rider_locations'] });
}
