import { trackingApi } from '@grocer/core/tracking/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { getOrderTracking } from './get-order-tracking';
import { listActiveRiders } from './list-active-riders';
import { reportLocation } from './report-location';

export const tracking: Feature = {
  routes: [
    route(trackingApi.reportLocation, reportLocation),
    route(trackingApi.getOrderTracking, getOrderTracking),
    route(trackingApi.listActiveRiders, listActiveRiders),
  ],
};
