import type { Account, authApi } from '@grocer/core/auth/api';
import type { Input } from '@grocer/core/endpoint';
import { eq } from 'drizzle-orm';
import type { UserContext } from '../../context';
import { users } from '../../db/tables/auth';
import { getAccount } from './get-account';

export async function updateAccount(
  ctx: UserContext,
  { name }: Input<typeof authApi.updateAccount>,
): Promise<Account> {
  await ctx.db.update(users).set({ name }).where(eq(users.id, ctx.userId));
  return getAccount(ctx);
}
