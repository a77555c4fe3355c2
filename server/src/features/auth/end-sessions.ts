import { and, eq } from 'drizzle-orm';
import { sessions } from '../../db/tables/auth';
import type { Tx } from '../../db/transact';
import { disconnect } from '../../live/publish';
import { endRuns } from '../runs/end-runs';

/** Ends one of the user's sessions, or all of them without `sessionId`, together with their runs and sockets. */
export async function endSessions(tx: Tx, userId: string, sessionId?: string): Promise<void> {
  await endRuns(tx, { riderId: userId, sessionId });
  await tx
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), sessionId ? eq(sessions.id, sessionId) : undefined));
  disconnect(tx, { userId, sessionId });
}
