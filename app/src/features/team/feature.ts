import { OWNERS } from '@grocer/core/team/roles';
import Users from 'lucide-react-native/icons/users';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Team: undefined;
  }
}

export const team: Feature = {
  screens: [
    {
      name: 'Team',
      title: 'Team',
      path: 'settings/team',
      roles: OWNERS,
      menu: { workspace: 'manage', section: 'Store', icon: Users, hint: 'Owners, staff and riders' },
      load: async () => (await import('./TeamScreen')).TeamScreen,
    },
  ],
};
