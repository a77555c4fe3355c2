import CircleUser from 'lucide-react-native/icons/circle-user';
import Menu from 'lucide-react-native/icons/menu';
import type { ComponentType } from 'react';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface TabParams {
    More: undefined;
    RiderAccount: undefined;
    ShopAccount: undefined;
  }
}

const load = async (): Promise<ComponentType> => (await import('./MenuScreen')).MenuScreen;

export const account: Feature = {
  tabs: [
    { name: 'More', title: 'More', path: 'more', workspace: 'manage', position: 5, icon: Menu, load },
    {
      name: 'RiderAccount',
      title: 'Account',
      path: 'ride/account',
      workspace: 'ride',
      position: 5,
      icon: CircleUser,
      load,
    },
    {
      name: 'ShopAccount',
      title: 'Account',
      path: 'shop/account',
      workspace: 'shop',
      position: 5,
      icon: CircleUser,
      load,
    },
  ],
};
