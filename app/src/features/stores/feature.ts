import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    JoinStore: undefined;
  }
}

export const stores: Feature = {
  screens: [
    {
      name: 'JoinStore',
      title: 'Shop at a store',
      path: 'stores/join',
      load: async () => (await import('./JoinStoreScreen')).JoinStoreScreen,
    },
  ],
};
