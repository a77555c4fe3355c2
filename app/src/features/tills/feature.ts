import { OWNERS } from '@grocer/core/team/roles';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Tills: undefined;
  }
}

export const tills: Feature = {
  screens: [
    {
      name: 'Tills',
      title: 'Tills',
      path: 'tills',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Advanced',
        icon: KeyRound,
        hint: 'Keep stock in step with counter sales',
      },
      load: async () => (await import('./TillsScreen')).TillsScreen,
    },
  ],
};
