import type { Wallet } from '@grocer/core/wallet/api';
import type { MemberContext } from '../../context';
import { wallets } from '../../db/tables/wallets';
import { matchWallet } from './change-balance';

export async function getWallet({ db, store, userId }: MemberContext): Promise<Wallet> {
  const [wallet] = await db
    .select()
    .from(wallets)
    .where(matchWallet({ storeId: store.id, userId }));
  return wallet ?? { balance: 0 };
}
