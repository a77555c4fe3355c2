import { RIDERS } from '@grocer/core/team/roles';
import Bike from 'lucide-react-native/icons/bike';
import type { Feature } from '../../navigation/routes';
import { LocationSharing } from './LocationSharing';

declare module '../../navigation/routes' {
  interface TabParams {
    Deliveries: { selected?: string } | undefined;
  }
  interface ScreenParams {
    Stop: { orderId: string };
  }
}

export const riders: Feature = {
  tabs: [
    {
      name: 'Deliveries',
      title: 'Deliveries',
      path: 'ride',
      workspace: 'ride',
      position: 1,
      icon: Bike,
      load: async () => (await import('./DeliveriesScreen')).DeliveriesScreen,
    },
  ],
  screens: [
    {
      name: 'Stop',
      title: 'Delivery',
      path: 'ride/stops/:orderId',
      roles: RIDERS,
      load: async () => (await import('./StopScreen')).StopScreen,
    },
  ],
  Background: LocationSharing,
};
