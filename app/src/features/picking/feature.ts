import { OWNERS, STAFF } from '@grocer/core/team/roles';
import Scale from 'lucide-react-native/icons/scale';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    PickingQueue: { branchId?: string } | undefined;
    Walk: undefined;
    ScaleLabels: undefined;
  }
}

export const picking: Feature = {
  screens: [
    {
      name: 'PickingQueue',
      title: 'Picking',
      path: 'picking',
      roles: STAFF,
      menu: {
        workspace: 'manage',
        section: 'Daily work',
        icon: ShoppingBasket,
        hint: 'Pick, weigh and pack orders',
      },
      load: async () => (await import('./QueueScreen')).QueueScreen,
    },
    {
      name: 'Walk',
      title: 'Your walk',
      path: 'picking/walk',
      roles: STAFF,
      load: async () => (await import('./walk/WalkScreen')).WalkScreen,
    },
    {
      name: 'ScaleLabels',
      title: 'Scale labels',
      path: 'scale-labels',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Advanced',
        icon: Scale,
        hint: 'Scan weights instead of typing them',
      },
      load: async () => (await import('./ScaleLabelsScreen')).ScaleLabelsScreen,
    },
  ],
};
