import { MEMBERS } from '@grocer/core/team/roles';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Charge: { chargeId: string };
  }
}

export const cards: Feature = {
  screens: [
    {
      name: 'Charge',
      title: 'Card payment',
      path: 'payments/:chargeId',
      roles: MEMBERS,
      load: async () => (await import('./ChargeScreen')).ChargeScreen,
    },
  ],
};
