import { type authApi, CODE_LIFE_MINUTES } from '@grocer/core/auth/api';
import { after, MINUTE } from '@grocer/core/clock';
import type { Input } from '@grocer/core/endpoint';
import { countTry } from '../../access/rate-limit';
import type { PublicContext } from '../../context';
import { one } from '../../db/rows';
import { signInChallenges } from '../../db/tables/auth';
import { transact } from '../../db/transact';
import { CODE_LIMITS, limitSignIns, UNUSED_SHORT_CODES } from './limits';
import { mailCode } from './mail-code';

export async function requestCode(
  ctx: PublicContext,
  { email, storeCode }: Input<typeof authApi.requestCode>,
): Promise<{ challengeId: string }> {
  await limitSignIns(ctx, email, CODE_LIMITS);
  const { consumedPoints: unusedCodeCount } = await countTry(ctx, UNUSED_SHORT_CODES, email);
  const isLong = unusedCodeCount > UNUSED_SHORT_CODES.tries;
  const expiresAt = after(ctx.clock.now(), CODE_LIFE_MINUTES * MINUTE);

  return transact(ctx, async (tx) => {
    const challenge = one(await tx.insert(signInChallenges).values({ email, expiresAt }).returning());
    await ctx.jobs.enqueue(tx, mailCode, { challengeId: challenge.id, storeCode, isLong });
    return { challengeId: challenge.id };
  });
}
