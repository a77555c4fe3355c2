import { OWNERS } from '@grocer/core/team/roles';
import Contact from 'lucide-react-native/icons/contact';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Customers: { selected?: string } | undefined;
    Customer: { userId: string };
  }
}

export const customers: Feature = {
  screens: [
    {
      name: 'Customers',
      title: 'Customers',
      path: 'customers',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Daily work',
        icon: Contact,
        hint: 'Their orders and spend, and blocking',
      },
      load: async () => (await import('./CustomersScreen')).CustomersScreen,
    },
    {
      name: 'Customer',
      title: 'Customer',
      path: 'customers/:userId',
      roles: OWNERS,
      load: async () => (await import('./CustomerScreen')).CustomerScreen,
    },
  ],
};
