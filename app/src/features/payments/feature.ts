import { STAFF } from '@grocer/core/team/roles';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    UnsettledOrders: undefined;
  }
}

export const payments: Feature = {
  screens: [
    {
      name: 'UnsettledOrders',
      title: 'Money to settle',
      path: 'money-to-settle',
      roles: STAFF,
      menu: {
        workspace: 'manage',
        section: 'Money',
        icon: HandCoins,
        hint: 'Refunds to repay, and unpaid orders',
      },
      load: async () => (await import('./UnsettledOrdersScreen')).UnsettledOrdersScreen,
    },
  ],
};
