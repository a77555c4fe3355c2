import { CODE_LIFE_MINUTES } from '@grocer/core/auth/api';
import { and, eq, gt } from 'drizzle-orm';
import { signInChallenges } from '../../db/tables/auth';
import type { Job } from '../../jobs/job';
import { hashCode, newCode } from './codes';

/** Makes the code only as it is sent, so that it never waits in the queue unhashed. */
export const mailCode: Job<{ challengeId: string }> = {
  name: 'mail-code',
  async run({ db, clock, mailer, settings }, { challengeId }) {
    const code = newCode();
    const [challenge] = await db
      .update(signInChallenges)
      .set({ codeHash: hashCode(settings.secret, challengeId, code) })
      .where(and(eq(signInChallenges.id, challengeId), gt(signInChallenges.expiresAt, clock.now())))
      .returning();
    if (!challenge) return;

    await mailer.send({
      to: challenge.email,
      subject: `${code} is your sign-in code`,
      text: `Your sign-in code is ${code}. It works once, for ${CODE_LIFE_MINUTES} minutes.\n\nIf you didn't ask for it, you can ignore this email.`,
    });
  },
};
