import { STAFF } from '@grocer/core/team/roles';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    PhoneOrder: undefined;
  }
}

export const phoneOrders: Feature = {
  screens: [
    {
      name: 'PhoneOrder',
      title: 'Phone order',
      path: 'phone-order',
      roles: STAFF,
      menu: {
        workspace: 'manage',
        section: 'Daily work',
        icon: PhoneIncoming,
        hint: 'Take an order for someone with no account',
      },
      load: async () => (await import('./PhoneOrderScreen')).PhoneOrderScreen,
    },
  ],
};
