import { eq } from 'drizzle-orm';
import type { UserContext } from '../../context';
import { sessions } from '../../db/tables/auth';
import { transact } from '../../db/transact';
import { disconnect } from '../../live/publish';
import { endRuns } from '../runs/end-runs';

export function signOut(ctx: UserContext): Promise<Record<string, never>> {
  return transact(ctx, async (tx) => {
    await endRuns(tx, { sessionId: ctx.sessionId });
    await tx.delete(sessions).where(eq(sessions.id, ctx.sessionId));
    disconnect(tx, { userId: ctx.userId, sessionId: ctx.sessionId });
    return {};
  });
}
