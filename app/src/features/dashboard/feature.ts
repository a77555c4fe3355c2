import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface TabParams {
    Dashboard: { branchId?: string } | undefined;
  }
}

export const dashboard: Feature = {
  tabs: [
    {
      name: 'Dashboard',
      title: 'Dashboard',
      path: 'dashboard',
      workspace: 'manage',
      position: 1,
      icon: LayoutDashboard,
      load: async () => (await import('./DashboardScreen')).DashboardScreen,
    },
  ],
};
