import type { Account } from '@grocer/core/auth/api';
import type { PublicStore } from '@grocer/core/shop/public-store';
import type { Store } from '@grocer/core/stores/api';
import type { Role } from '@grocer/core/team/roles';
import { createContext } from 'react';
import { requiredContext } from '../required-context';

export interface CurrentAccount {
  account: Account;
  /** Switches the whole app to another of the user's stores. */
  openStore: (storeId: string) => Promise<void>;
}

export interface CurrentStore {
  store: PublicStore;
  role: Role;
  /** Null for a guest, who has the `customer` role but can call only public endpoints. */
  userId: string | null;
}

export const [AccountContext, useAccount] = requiredContext<CurrentAccount>('account');
export const [StoreContext, useStore] = requiredContext<CurrentStore>('store');

/** The whole store, including the settings that a guest is not sent. */
export const [MemberStoreContext, useMemberStore] = requiredContext<Store>("member's store");

/** Fills `:storeId` in every request made beneath it. */
export const StoreIdContext = createContext<string | undefined>(undefined);
