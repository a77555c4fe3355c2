import type { InitialState } from '@react-navigation/native';

type NamedScreen = 'welcome' | 'home' | 'shop' | 'checkout';

/** Where a newly opened store starts. `home` is the first tab that the person's role allows. */
export type StartScreen = NamedScreen | { productId: string };

const INITIAL_STATES: Record<NamedScreen, InitialState> = {
  welcome: { routes: [{ name: 'Welcome' }] },
  home: { routes: [{ name: 'Tabs' }] },
  shop: { routes: [{ name: 'Tabs', state: { routes: [{ name: 'ShopHome' }] } }] },
  checkout: { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Cart' }] } }, { name: 'Checkout' }] },
};

export function getInitialState(startScreen: StartScreen): InitialState {
  if (typeof startScreen === 'string') return INITIAL_STATES[startScreen];
  return { routes: [...INITIAL_STATES.shop.routes, { name: 'ShopProduct', params: startScreen }] };
}
