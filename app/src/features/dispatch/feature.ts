import type { SlotKey } from '@grocer/core/dispatch/api';
import { OWNERS, STAFF } from '@grocer/core/team/roles';
import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Dispatch: Partial<SlotKey> | undefined;
    RidingTimes: undefined;
  }
}

export const dispatch: Feature = {
  screens: [
    {
      name: 'Dispatch',
      title: 'Dispatch',
      path: 'dispatch',
      roles: STAFF,
      menu: {
        workspace: 'manage',
        section: 'Daily work',
        icon: Route,
        hint: 'Plan runs and follow the riders',
      },
      load: async () => (await import('./DispatchScreen')).DispatchScreen,
    },
    {
      name: 'RidingTimes',
      title: 'Riding times',
      path: 'dispatch/riding-times',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Advanced',
        icon: Gauge,
        hint: 'Riding speed and time at each door',
      },
      load: async () => (await import('./RidingTimesScreen')).RidingTimesScreen,
    },
  ],
};
