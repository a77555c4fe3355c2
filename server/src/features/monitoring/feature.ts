import { monitoringApi } from '@grocer/core/monitoring/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';

export const monitoring: Feature = {
  routes: [route(monitoringApi.getSettings, async ({ settings }) => ({ datadog: settings.datadog ?? null }))],
};
