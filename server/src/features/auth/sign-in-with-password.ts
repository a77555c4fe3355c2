import type { authApi, Session } from '@grocer/core/auth/api';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { eq } from 'drizzle-orm';
import type { PublicContext } from '../../context';
import { users } from '../../db/tables/auth';
import { limitSignIns, PASSWORD_LIMITS } from './limits';
import { isPassword } from './passwords';
import { startSession } from './start-session';

export async function signInWithPassword(
  ctx: PublicContext,
  { email, password }: Input<typeof authApi.signInWithPassword>,
): Promise<Session> {
  await limitSignIns(ctx, email, PASSWORD_LIMITS);

  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  if (!(await isPassword(password, user?.passwordHash)) || !user) {
    throw new Refusal('wrong_credentials', "That email and password don't match.", 'password');
  }
  return startSession(ctx.db, ctx, user);
}
