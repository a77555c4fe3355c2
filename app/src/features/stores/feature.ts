import { OWNERS } from '@grocer/core/team/roles';
import Store from 'lucide-react-native/icons/store';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    CreateStore: undefined;
    JoinStore: undefined;
    Invitations: undefined;
    Branches: undefined;
  }
}

export const stores: Feature = {
  screens: [
    {
      name: 'CreateStore',
      title: 'Create store',
      path: 'stores/new',
      load: async () => (await import('./CreateStoreScreen')).CreateStoreScreen,
    },
    {
      name: 'JoinStore',
      title: 'Shop at a store',
      path: 'stores/join',
      load: async () => (await import('./JoinStoreScreen')).JoinStoreScreen,
    },
    {
      name: 'Invitations',
      title: 'Invitations',
      path: 'invitations',
      load: async () => (await import('./InvitationsScreen')).InvitationsScreen,
    },
    {
      name: 'Branches',
      title: 'Branches',
      path: 'settings/branches',
      roles: OWNERS,
      menu: { workspace: 'manage', section: 'Store', icon: Store, hint: 'Add, open or close a branch' },
      load: async () => (await import('./BranchesScreen')).BranchesScreen,
    },
  ],
};
