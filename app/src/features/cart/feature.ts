import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { Feature } from '../../navigation/routes';
import { useCartSummary } from './CartSummaryProvider';
import { CartSync } from './CartSync';

declare module '../../navigation/routes' {
  interface TabParams {
    Cart: undefined;
  }
}

export const cart: Feature = {
  tabs: [
    {
      name: 'Cart',
      title: 'Cart',
      path: 'shop/cart',
      workspace: 'shop',
      position: 3,
      guestAccess: 'allowed',
      icon: ShoppingCart,
      useBadge: () => useCartSummary().itemCount,
      load: async () => (await import('./CartScreen')).CartScreen,
    },
  ],
  Background: CartSync,
};
