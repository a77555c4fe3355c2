import { analyticsApi } from '@grocer/core/analytics/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { getReport } from './get-report';
import { refreshAllRollups } from './refresh-rollups';

export const analytics: Feature = {
  routes: [route(analyticsApi.getReport, getReport)],
  sweeps: [refreshAllRollups],
};
