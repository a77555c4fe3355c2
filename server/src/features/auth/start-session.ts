import type { Session, User } from '@grocer/core/auth/api';
import { after, DAY } from '@grocer/core/clock';
import type { Services } from '../../context';
import type { Db } from '../../db/connect';
import { one } from '../../db/rows';
import { sessions, users } from '../../db/tables/auth';

const SESSION_LIFE = 30 * DAY;

/** The user with an address that has just been proved, made now if they are new. */
export async function userWithEmail(db: Db, email: string, now: Date): Promise<User> {
  const name = email.slice(0, email.lastIndexOf('@'));
  return one(
    await db
      .insert(users)
      .values({ email, name, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ id: users.id, email: users.email, name: users.name }),
  );
}

export async function startSession(db: Db, { clock, tokens }: Services, user: User): Promise<Session> {
  const expiresAt = after(clock.now(), SESSION_LIFE);
  const session = one(await db.insert(sessions).values({ userId: user.id, expiresAt }).returning());
  return { token: tokens.sign({ userId: user.id, sessionId: session.id }), user };
}
