import type { PublicStore } from '@grocer/core/shop/public-store';
import { type ReactElement, useEffect } from 'react';
import { AppState } from 'react-native';
import { StoreIdContext } from '../data/current-store';
import { markStale } from '../data/live';
import { StoreProvider } from './InStore';
import { Navigator } from './Navigator';
import { useShopVisit } from './shop-visit';

export function GuestShop({ store }: { store: PublicStore }): ReactElement {
  const { linkedScreen } = useShopVisit();

  // A guest has no socket, so queries refetch when the app returns to the foreground instead.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') markStale('everything');
    });
    return () => subscription.remove();
  }, []);

  return (
    <StoreIdContext key={store.id} value={store.id}>
      <StoreProvider store={store} role="customer" userId={null}>
        <Navigator startScreen={linkedScreen} />
      </StoreProvider>
    </StoreIdContext>
  );
}
