import type { Input } from '@grocer/core/endpoint';
import { text } from '@grocer/core/fields';
import type { Page } from '@grocer/core/page';
import type { MemberWallet, walletApi } from '@grocer/core/wallet/api';
import { and, eq, gt, ilike, or, type SQL, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { found } from '../../db/rows';
import { users } from '../../db/tables/auth';
import { memberships } from '../../db/tables/team';
import { wallets } from '../../db/tables/wallets';
import { containing } from '../../db/text-match';

export async function listMemberWallets(
  ctx: MemberContext,
  { q, cursor }: Input<typeof walletApi.listMemberWallets>,
): Promise<Page<MemberWallet>> {
  const lastEmail = readCursor(cursor, text(254));
  const rows = await selectMemberWallets(
    ctx,
    q ? or(ilike(users.name, containing(q)), ilike(users.email, containing(q))) : gt(wallets.balance, 0),
    lastEmail ? gt(users.email, lastEmail) : undefined,
  );
  return toPage(rows, (row) => row.email);
}

export async function getMemberWallet(
  ctx: MemberContext,
  { userId }: Input<typeof walletApi.getMemberWallet>,
): Promise<MemberWallet> {
  return found(await selectMemberWallets(ctx, eq(memberships.userId, userId)), 'customer');
}

function selectMemberWallets(
  { db, store }: MemberContext,
  ...conditions: (SQL | undefined)[]
): Promise<MemberWallet[]> {
  return db
    .select({
      id: users.id,
      name: users.name,
      email: users.email,
      balance: sql`coalesce(${wallets.balance}, 0)`.mapWith(Number),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(wallets, and(eq(wallets.storeId, memberships.storeId), eq(wallets.userId, memberships.userId)))
    .where(and(eq(memberships.storeId, store.id), ...conditions))
    .orderBy(users.email)
    .limit(PAGE_LIMIT);
}
