import { authApi } from '@grocer/core/auth/api';
import { type ReactElement, useState } from 'react';
import { AccountContext, StoreIdContext } from '../data/current-store';
import { useLiveSocket } from '../data/use-live-socket';
import { useQuery } from '../data/use-query';
import { useSaved } from '../data/use-saved';
import { InStore } from './InStore';
import { Navigator } from './Navigator';
import { Opening } from './Opening';

/** Loads the account, and opens the store that was last in use. */
export function SignedIn(): ReactElement {
  const query = useQuery(authApi.getAccount, {}, { refetchOn: ['team', 'store'] });
  const [chosenId, choose] = useSaved<string | null>('store', null);
  const [switching, setSwitching] = useState<'never' | 'now' | 'done'>('never');
  const account = query.data;
  const membership =
    account?.memberships.find(({ storeId }) => storeId === chosenId) ?? account?.memberships[0];
  useLiveSocket(membership?.storeId);

  async function openStore(storeId: string): Promise<void> {
    setSwitching('now');
    await Promise.all([choose(() => storeId), query.refetch()]).finally(() => setSwitching('done'));
  }

  if (!account || chosenId === undefined || switching === 'now') return <Opening query={query} />;
  // After a switch, the address still names a screen of the store before.
  const navigator = <Navigator startAtHome={switching === 'done'} />;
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
