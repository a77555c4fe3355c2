import { OWNERS, STAFF } from '@grocer/core/team/roles';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Offers: undefined;
    DiscountCodes: undefined;
  }
}

export const offers: Feature = {
  screens: [
    {
      name: 'Offers',
      title: 'Offers',
      path: 'offers',
      roles: STAFF,
      menu: {
        workspace: 'manage',
        section: 'Daily work',
        icon: BadgePercent,
        hint: 'Sale prices and multibuys',
      },
      load: async () => (await import('./OffersScreen')).OffersScreen,
    },
    {
      name: 'DiscountCodes',
      title: 'Discount codes',
      path: 'discount-codes',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Money',
        icon: TicketPercent,
        hint: 'Money off a whole order',
      },
      load: async () => (await import('./CodesScreen')).CodesScreen,
    },
  ],
};
