import { and, desc, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { PAGE_LIMIT } from '../../../db/paging';
import { users } from '../../../db/tables/auth';
import { isManualEntry, walletEntries } from '../../../db/tables/wallets';
import { type AuditRecord, type AuditScope, type AuditSource, buildKey, matchScope } from '../audit-source';

const walletUsers = alias(users, 'wallet_users');

export const walletSource: AuditSource = { categories: ['wallets'], listRecords };

async function listRecords(scope: AuditScope): Promise<AuditRecord[]> {
  const key = buildKey('wallet', [walletEntries.id]);
  const columns = { storeId: walletEntries.storeId, userId: walletEntries.createdBy, at: walletEntries.at };
  const rows = await scope.db
    .select({
      key,
      at: walletEntries.at,
      userId: users.id,
      userName: users.name,
      note: walletEntries.note,
      amount: walletEntries.amount,
      walletUserId: walletUsers.id,
      walletUserName: walletUsers.name,
    })
    .from(walletEntries)
    .innerJoin(users, eq(users.id, walletEntries.createdBy))
    .innerJoin(walletUsers, eq(walletUsers.id, walletEntries.userId))
    .where(and(isManualEntry(walletEntries), matchScope(scope, columns, key)))
    .orderBy(desc(walletEntries.at), desc(key))
    .limit(PAGE_LIMIT);
  return rows.map(({ amount, walletUserName, ...row }) => ({
    ...row,
    category: 'wallets',
    action:
      amount > 0
        ? `added ${scope.formatMoney(amount)} to ${walletUserName}'s wallet.`
        : `took ${scope.formatMoney(-amount)} out of ${walletUserName}'s wallet.`,
  }));
}
