import { type authApi, CODE_LENGTH, type Session } from '@grocer/core/auth/api';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { refundTry } from '../../access/rate-limit';
import type { PublicContext } from '../../context';
import { signInChallenges, users } from '../../db/tables/auth';
import { transact, type Tx } from '../../db/transact';
import { hashCode } from './codes';
import { endSessions } from './end-sessions';
import { GUESSES_PER_CODE, UNUSED_SHORT_CODES } from './limits';
import { hashPassword, refuseCommonPassword } from './passwords';
import { startSession, userWithEmail } from './start-session';

export async function signInWithCode(
  ctx: PublicContext,
  { challengeId, code, newPassword }: Input<typeof authApi.signInWithCode>,
): Promise<Session> {
  if (newPassword) await refuseCommonPassword(newPassword);
  await verifyCode(ctx, challengeId, code);
  const passwordHash = newPassword && (await hashPassword(newPassword));

  return transact(ctx, async (tx) => {
    const [challenge] = await tx
      .delete(signInChallenges)
      .where(eq(signInChallenges.id, challengeId))
      .returning();
    if (!challenge) throw codeSpent();
    const user = await userWithEmail(tx, challenge.email, ctx.clock.now());
    if (passwordHash) await replacePassword(tx, user.id, passwordHash);
    return startSession(tx, ctx, user);
  });
}

/** Runs outside the transaction, so that a failed attempt is still counted. */
async function verifyCode(ctx: PublicContext, challengeId: string, code: string): Promise<void> {
  const { db, clock, settings } = ctx;
  const [challenge] = await db
    .update(signInChallenges)
    .set({ attempts: sql`${signInChallenges.attempts} + 1` })
    .where(
      and(
        eq(signInChallenges.id, challengeId),
        lt(signInChallenges.attempts, GUESSES_PER_CODE),
        gt(signInChallenges.expiresAt, clock.now()),
      ),
    )
    .returning();
  if (!challenge) throw codeSpent();

  if (challenge.codeHash !== hashCode(settings.secret, challengeId, code)) {
    throw new Refusal('wrong_credentials', "That code isn't right. Check the email and try again.", 'code');
  }
  if (code.length === CODE_LENGTH) await refundTry(ctx, UNUSED_SHORT_CODES, challenge.email);
}

/** Whoever knew the old password is signed out. */
async function replacePassword(tx: Tx, userId: string, passwordHash: string): Promise<void> {
  await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await endSessions(tx, userId);
}

function codeSpent(): Refusal {
  return new Refusal('wrong_credentials', 'That code no longer works. Ask for a new one.', 'code');
}
