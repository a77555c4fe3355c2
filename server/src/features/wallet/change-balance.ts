import type { Money } from '@grocer/core/money';
import { Refusal } from '@grocer/core/refusal';
import { OWNERS } from '@grocer/core/team/roles';
import type { WalletEntry } from '@grocer/core/wallet/api';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../../context';
import { one } from '../../db/rows';
import { walletEntries, wallets } from '../../db/tables/wallets';
import type { Tx } from '../../db/transact';
import { publish } from '../../live/publish';

interface WalletKey {
  storeId: string;
  userId: string;
}

interface BalanceChange extends WalletKey, Pick<WalletEntry, 'kind' | 'amount' | 'note'> {
  orderId?: string;
}

export function matchWallet({ storeId, userId }: WalletKey): SQL | undefined {
  return and(eq(wallets.storeId, storeId), eq(wallets.userId, userId));
}

/** Locks the wallet, creating it if necessary, and returns its balance. */
export async function lockWallet(tx: Tx, { storeId, userId }: WalletKey): Promise<Money> {
  const rows = await tx
    .insert(wallets)
    .values({ storeId, userId, balance: 0 })
    .onConflictDoUpdate({
      target: [wallets.storeId, wallets.userId],
      set: { balance: sql`${wallets.balance}` },
    })
    .returning();
  return one(rows).balance;
}

/** The only function that changes a balance. It refuses an overdraft, and returns the new balance. */
export async function changeWalletBalance(tx: Tx, actor: Actor, change: BalanceChange): Promise<Money> {
  const { storeId, userId, amount } = change;
  const balance = (await lockWallet(tx, change)) + amount;
  if (balance < 0) throw new Refusal('insufficient_balance', "There isn't enough in the wallet.", 'amount');

  await tx.update(wallets).set({ balance }).where(matchWallet(change));
  await tx
    .insert(walletEntries)
    .values({ ...change, balanceAfter: balance, createdBy: actor.userId, at: actor.clock.now() });
  publish(tx, { storeId, roles: OWNERS, userIds: [userId] }, { type: 'changed', topic: 'wallet' });
  return balance;
}
