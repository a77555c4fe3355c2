import { MEMBERS } from '@grocer/core/team/roles';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Checkout: undefined;
  }
}

export const checkout: Feature = {
  screens: [
    {
      name: 'Checkout',
      title: 'Checkout',
      path: 'shop/checkout',
      parentTabs: ['Cart'],
      roles: MEMBERS,
      guestAccess: 'allowed',
      load: async () => (await import('./CheckoutScreen')).CheckoutScreen,
    },
  ],
};
