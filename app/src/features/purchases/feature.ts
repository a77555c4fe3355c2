import { MEMBERS } from '@grocer/core/team/roles';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface TabParams {
    Purchases: { selected?: string } | undefined;
  }
  interface ScreenParams {
    Purchase: { orderId: string };
  }
}

export const purchases: Feature = {
  tabs: [
    {
      name: 'Purchases',
      title: 'Orders',
      path: 'shop/orders',
      workspace: 'shop',
      position: 4,
      icon: ReceiptText,
      load: async () => (await import('./PurchasesScreen')).PurchasesScreen,
    },
  ],
  screens: [
    {
      name: 'Purchase',
      title: 'Your order',
      path: 'shop/orders/:orderId',
      roles: MEMBERS,
      load: async () => (await import('./PurchaseScreen')).PurchaseScreen,
    },
  ],
};
