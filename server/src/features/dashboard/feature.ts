import { dashboardApi } from '@grocer/core/dashboard/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { getOverview } from './get-overview';
import { getSetupProgress } from './get-setup-progress';
import { listStockAlerts } from './list-stock-alerts';

export const dashboard: Feature = {
  routes: [
    route(dashboardApi.getOverview, getOverview),
    route(dashboardApi.listStockAlerts, listStockAlerts),
    route(dashboardApi.getSetupProgress, getSetupProgress),
  ],
};
