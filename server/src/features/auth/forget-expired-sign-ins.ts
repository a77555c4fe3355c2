import { lt } from 'drizzle-orm';
import type { Services } from '../../context';
import { sessions, signInChallenges } from '../../db/tables/auth';

export async function forgetExpiredSignIns({ db, clock }: Services): Promise<void> {
  await db.delete(signInChallenges).where(lt(signInChallenges.expiresAt, clock.now()));
  await db.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
}
