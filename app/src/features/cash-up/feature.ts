import { RIDERS, STAFF } from '@grocer/core/team/roles';
import Coins from 'lucide-react-native/icons/coins';
import type { Feature } from '../../navigation/routes';
import type { CashUpSelection } from './CashUpsScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    CashUps: CashUpSelection | undefined;
    CashUp: { cashUpId: string };
    RiderCash: { riderId: string };
    CounterCash: { branchId?: string } | undefined;
    OwnCash: undefined;
  }
}

export const cashUp: Feature = {
  screens: [
    {
      name: 'CashUps',
      title: 'Cash-up',
      path: 'cash-up',
      roles: STAFF,
      menu: {
        workspace: 'manage',
        section: 'Daily work',
        icon: Coins,
        hint: "Check the counter and count riders' cash",
      },
      load: async () => (await import('./CashUpsScreen')).CashUpsScreen,
    },
    {
      name: 'CashUp',
      title: 'Cash-up',
      path: 'cash-up/counts/:cashUpId',
      roles: STAFF,
      load: async () => (await import('./CashUpScreen')).CashUpScreen,
    },
    {
      name: 'RiderCash',
      title: "Rider's cash",
      path: 'cash-up/riders/:riderId',
      roles: STAFF,
      load: async () => (await import('./RiderCashScreen')).RiderCashScreen,
    },
    {
      name: 'CounterCash',
      title: 'Cash at the counter',
      path: 'cash-up/counter',
      roles: STAFF,
      load: async () => (await import('./CounterCashScreen')).CounterCashScreen,
    },
    {
      name: 'OwnCash',
      title: 'Your cash',
      path: 'your-cash',
      roles: RIDERS,
      menu: { workspace: 'ride', section: 'Money', icon: Coins, hint: 'What to hand in after your shift' },
      load: async () => (await import('./OwnCashScreen')).OwnCashScreen,
    },
  ],
};
