import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    YourData: undefined;
  }
}

export const privacy: Feature = {
  screens: [
    {
      name: 'YourData',
      title: 'Your data',
      path: 'account/data',
      load: async () => (await import('./YourDataScreen')).YourDataScreen,
    },
  ],
};
