import { authApi } from '@grocer/core/auth/api';
import { type ReactElement, useState } from 'react';
import { AccountContext, StoreIdContext } from '../data/current-store';
import { useLiveSocket } from '../data/use-live-socket';
import { useQuery } from '../data/use-query';
import { useSaved } from '../data/use-saved';
import { EnterShop } from './EnterShop';
import type { StartScreen } from './initial-state';
import { InStore } from './InStore';
import { LinkedStore } from './LinkedStore';
import { Navigator } from './Navigator';
import { Opening } from './Opening';
import { useShopVisit } from './shop-visit';

/** Loads the account, and opens the store that was last in use. */
export function SignedIn(): ReactElement {
  const query = useQuery(authApi.getAccount, {}, { refetchOn: ['team', 'store'] });
  const [chosenId, choose] = useSaved<string | null>('store', null);
  const { storeCode } = useShopVisit();
  const [isSwitching, setIsSwitching] = useState(false);
  // Set by a switch, after which the URL still names a screen of the previous store.
  const [startScreen, setStartScreen] = useState<StartScreen>();
  const account = query.data;
  const membership =
    account?.memberships.find(({ storeId }) => storeId === chosenId) ?? account?.memberships[0];
  useLiveSocket(membership?.storeId);

  async function openStore(storeId: string, screen: StartScreen = 'home'): Promise<void> {
    setIsSwitching(true);
    setStartScreen(screen);
    await Promise.all([choose(() => storeId), query.refetch()]).finally(() => setIsSwitching(false));
  }

  if (!account || chosenId === undefined || isSwitching) return <Opening query={query} />;
  if (storeCode !== null) {
    return (
      <AccountContext value={{ account, openStore }}>
        <LinkedStore storeCode={storeCode}>
          {(store) => <EnterShop key={store.id} store={store} onEnter={openStore} />}
        </LinkedStore>
      </AccountContext>
    );
  }

  const navigator = <Navigator startScreen={startScreen} />;
  return (
    <AccountContext value={{ account, openStore }}>
      {membership ? (
        <StoreIdContext key={membership.storeId} value={membership.storeId}>
          <InStore role={membership.role} userId={account.id}>
            {navigator}
          </InStore>
        </StoreIdContext>
      ) : (
        navigator
      )}
    </AccountContext>
  );
}
