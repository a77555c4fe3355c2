import { MEMBERS } from '@grocer/core/team/roles';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    AddItems: { orderId: string };
  }
}

export const amendments: Feature = {
  screens: [
    {
      name: 'AddItems',
      title: 'Add items',
      path: 'orders/:orderId/add',
      parentTabs: ['Orders', 'Purchases'],
      roles: MEMBERS,
      load: async () => (await import('./AddItemsScreen')).AddItemsScreen,
    },
  ],
};
