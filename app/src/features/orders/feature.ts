import { BOARD_STATUSES } from '@grocer/core/orders/board';
import { STAFF } from '@grocer/core/team/roles';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { Feature } from '../../navigation/routes';
import type { BoardParams } from './OrdersScreen';
import { useNewOrderCount } from './queries';

declare module '../../navigation/routes' {
  interface TabParams {
    Orders: BoardParams | undefined;
  }
  interface ScreenParams {
    Order: { orderId: string };
    OrderMap: { orderId: string };
  }
}

export const orders: Feature = {
  tabs: [
    {
      name: 'Orders',
      title: 'Orders',
      path: 'orders',
      innerTabs: BOARD_STATUSES,
      workspace: 'manage',
      position: 2,
      icon: ClipboardList,
      useBadge: useNewOrderCount,
      load: async () => (await import('./OrdersScreen')).OrdersScreen,
    },
  ],
  screens: [
    {
      name: 'Order',
      title: 'Order',
      path: 'orders/:orderId',
      roles: STAFF,
      load: async () => (await import('./OrderScreen')).OrderScreen,
    },
    {
      name: 'OrderMap',
      title: 'Map',
      path: 'orders/:orderId/map',
      roles: STAFF,
      load: async () => (await import('./OrderMapScreen')).OrderMapScreen,
    },
  ],
};
