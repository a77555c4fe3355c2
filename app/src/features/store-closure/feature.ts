import { OWNERS } from '@grocer/core/team/roles';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    CloseStore: undefined;
  }
}

export const storeClosure: Feature = {
  screens: [
    {
      name: 'CloseStore',
      title: 'Close for good',
      path: 'settings/close-store',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Advanced',
        icon: DoorClosed,
        hint: 'Stop trading, and keep your records',
      },
      load: async () => (await import('./CloseStoreScreen')).CloseStoreScreen,
    },
  ],
};
