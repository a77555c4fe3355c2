import { OWNERS } from '@grocer/core/team/roles';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    PaymentMethods: undefined;
    StripeAccount: undefined;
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
        hint: 'Card by Stripe, cash, wallet and your own',
      },
      load: async () => (await import('./PaymentMethodsScreen')).PaymentMethodsScreen,
    },
    {
      name: 'StripeAccount',
      title: 'Stripe account',
      path: 'payment-methods/stripe',
      roles: OWNERS,
      load: async () => (await import('./StripeAccountScreen')).StripeAccountScreen,
    },
  ],
};
