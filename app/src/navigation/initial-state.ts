import type { InitialState } from '@react-navigation/native';

/** Where a newly opened store starts. `home` is the first tab that the person's role allows. */
export type StartScreen = 'home' | 'shop' | 'checkout';

export const INITIAL_STATES: Record<StartScreen | 'welcome', InitialState> = {
  welcome: { routes: [{ name: 'Welcome' }] },
  home: { routes: [{ name: 'Tabs' }] },
  shop: { routes: [{ name: 'Tabs', state: { routes: [{ name: 'ShopHome' }] } }] },
  checkout: { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Cart' }] } }, { name: 'Checkout' }] },
};
