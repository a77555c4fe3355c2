import { MEMBERS } from '@grocer/core/team/roles';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    ShoppingList: undefined;
    ListReview: undefined;
  }
}

export const shoppingList: Feature = {
  screens: [
    {
      name: 'ShoppingList',
      title: 'Shop from a list',
      path: 'shop/list',
      roles: MEMBERS,
      guestAccess: 'allowed',
      menu: {
        workspace: 'shop',
        section: 'You',
        icon: ClipboardPaste,
        hint: 'Paste your list and get a cart',
      },
      load: async () => (await import('./ShoppingListScreen')).ShoppingListScreen,
    },
    {
      name: 'ListReview',
      title: 'Check your list',
      path: 'shop/list/review',
      roles: MEMBERS,
      guestAccess: 'allowed',
      load: async () => (await import('./ListReviewScreen')).ListReviewScreen,
    },
  ],
};
