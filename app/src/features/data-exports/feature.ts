import { OWNERS } from '@grocer/core/team/roles';
import FileDown from 'lucide-react-native/icons/file-down';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Exports: { branchId?: string } | undefined;
  }
}

export const dataExports: Feature = {
  screens: [
    {
      name: 'Exports',
      title: 'Export',
      path: 'exports',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Catalog',
        icon: FileDown,
        hint: 'Products, orders and stock movements, as spreadsheets',
      },
      load: async () => (await import('./ExportsScreen')).ExportsScreen,
    },
  ],
};
