import { OWNERS } from '@grocer/core/team/roles';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    PaymentMethods: undefined;
  }
}

export const paymentMethods: Feature = {
  screens: [
    {
      name: 'PaymentMethods',
      title: 'Payment methods',
      path: 'payment-methods',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Money',
        icon: CreditCard,
        hint: 'Card, cash, wallet and your own',
      },
      load: async () => (await import('./PaymentMethodsScreen')).PaymentMethodsScreen,
    },
  ],
};
