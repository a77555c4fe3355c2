import { MEMBERS, OWNERS } from '@grocer/core/team/roles';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Wallet: undefined;
    MemberWallets: { selected?: string } | undefined;
    MemberWallet: { userId: string };
  }
}

export const wallet: Feature = {
  screens: [
    {
      name: 'Wallet',
      title: 'Wallet',
      path: 'shop/wallet',
      roles: MEMBERS,
      menu: { workspace: 'shop', section: 'You', icon: WalletIcon, hint: 'Your balance and top-ups' },
      load: async () => (await import('./WalletScreen')).WalletScreen,
    },
    {
      name: 'MemberWallets',
      title: 'Customer wallets',
      path: 'wallets',
      roles: OWNERS,
      menu: { workspace: 'manage', section: 'Money', icon: WalletIcon, hint: 'See balances, and add money' },
      load: async () => (await import('./MemberWalletsScreen')).MemberWalletsScreen,
    },
    {
      name: 'MemberWallet',
      title: 'Customer wallet',
      path: 'wallets/:userId',
      roles: OWNERS,
      load: async () => (await import('./MemberWalletScreen')).MemberWalletScreen,
    },
  ],
};
