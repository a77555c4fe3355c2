import { OWNERS } from '@grocer/core/team/roles';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { Feature } from '../../navigation/routes';
import type { AnalyticsParams } from './AnalyticsScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Analytics: AnalyticsParams | undefined;
  }
}

export const analytics: Feature = {
  tabs: [
    {
      name: 'Analytics',
      title: 'Analytics',
      path: 'analytics',
      workspace: 'manage',
      roles: OWNERS,
      position: 4,
      icon: ChartColumn,
      load: async () => (await import('./AnalyticsScreen')).AnalyticsScreen,
    },
  ],
};
