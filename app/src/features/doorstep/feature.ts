import { STAFF } from '@grocer/core/team/roles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Returns: { branchId?: string } | undefined;
  }
}

export const doorstep: Feature = {
  screens: [
    {
      name: 'Returns',
      title: 'Returns',
      path: 'returns',
      roles: STAFF,
      menu: {
        workspace: 'manage',
        section: 'Daily work',
        icon: Undo2,
        hint: 'Failed deliveries and refused items',
      },
      load: async () => (await import('./ReturnsScreen')).ReturnsScreen,
    },
  ],
};
