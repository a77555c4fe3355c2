import type { Input } from '@grocer/core/endpoint';
import { id } from '@grocer/core/fields';
import type { Page } from '@grocer/core/page';
import type { walletApi, WalletEntry } from '@grocer/core/wallet/api';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { walletEntries } from '../../db/tables/wallets';
import { getMemberWallet } from './member-wallets';

export function listOwnEntries(
  ctx: MemberContext,
  { cursor }: Input<typeof walletApi.listEntries>,
): Promise<Page<WalletEntry>> {
  return listEntries(ctx, ctx.userId, cursor);
}

export async function listMemberEntries(
  ctx: MemberContext,
  { userId, cursor }: Input<typeof walletApi.listMemberEntries>,
): Promise<Page<WalletEntry>> {
  const member = await getMemberWallet(ctx, { userId });
  return listEntries(ctx, member.id, cursor);
}

async function listEntries(
  { db, store }: MemberContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<WalletEntry>> {
  const lastId = readCursor(cursor, id);
  const rows = await db
    .select()
    .from(walletEntries)
    .where(
      and(
        eq(walletEntries.storeId, store.id),
        eq(walletEntries.userId, userId),
        lastId ? lt(walletEntries.id, lastId) : undefined,
      ),
    )
    .orderBy(desc(walletEntries.id))
    .limit(PAGE_LIMIT);
  const entries = rows.map((row) => ({ ...row, at: row.at.toISOString() }));
  return toPage(entries, (entry) => entry.id);
}
