import type { UserContext } from '../../context';
import { transact } from '../../db/transact';
import { endSessions } from './end-sessions';

export function signOut(ctx: UserContext): Promise<Record<string, never>> {
  return transact(ctx, async (tx) => {
    await endSessions(tx, ctx.userId, ctx.sessionId);
    return {};
  });
}
