import { MEMBERS } from '@grocer/core/team/roles';
import type { Feature } from '../../navigation/routes';
import { NewOrderBar } from './NewOrderBar';
import { Notices } from './Notices';
import type { OrderLink } from './pending-link';

declare module '../../navigation/routes' {
  interface ScreenParams {
    OrderLink: OrderLink;
  }
}

export const notices: Feature = {
  screens: [
    {
      name: 'OrderLink',
      title: 'Order',
      path: 'stores/:storeId/orders/:orderId',
      parentTabs: ['Orders', 'Deliveries', 'Purchases'],
      roles: MEMBERS,
      load: async () => (await import('./OrderLinkScreen')).OrderLinkScreen,
    },
  ],
  Background: Notices,
  BottomBar: NewOrderBar,
};
