import { OWNERS } from '@grocer/core/team/roles';
import SearchCheck from 'lucide-react-native/icons/search-check';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    SearchSettings: undefined;
  }
}

export const search: Feature = {
  screens: [
    {
      name: 'SearchSettings',
      title: 'Shop search',
      path: 'search-settings',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Catalog',
        icon: SearchCheck,
        hint: "Synonyms, and what shoppers couldn't find",
      },
      load: async () => (await import('./SearchSettingsScreen')).SearchSettingsScreen,
    },
  ],
};
