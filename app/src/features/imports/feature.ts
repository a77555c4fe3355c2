import { OWNERS } from '@grocer/core/team/roles';
import FileUp from 'lucide-react-native/icons/file-up';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Imports: undefined;
    Import: { importId: string };
  }
}

export const imports: Feature = {
  screens: [
    {
      name: 'Imports',
      title: 'Import products',
      path: 'imports',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Catalog',
        icon: FileUp,
        hint: 'From a spreadsheet, another shop system or a till',
      },
      load: async () => (await import('./ImportsScreen')).ImportsScreen,
    },
    {
      name: 'Import',
      title: 'Import',
      path: 'imports/:importId',
      roles: OWNERS,
      load: async () => (await import('./ImportScreen')).ImportScreen,
    },
  ],
};
