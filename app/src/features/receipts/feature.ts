import { MEMBERS } from '@grocer/core/team/roles';
import type { Feature } from '../../navigation/routes';
import type { ReceiptParams } from './ReceiptScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Receipt: ReceiptParams;
  }
}

export const receipts: Feature = {
  screens: [
    {
      name: 'Receipt',
      title: 'Receipt',
      path: 'orders/:orderId/receipts/:receiptId',
      parentTabs: ['Orders', 'Purchases'],
      roles: MEMBERS,
      load: async () => (await import('./ReceiptScreen')).ReceiptScreen,
    },
  ],
};
