import type { DeviceToken, PushStatus } from '@grocer/core/notices/api';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { deviceTokens } from '../../db/tables/notices';
import { transact } from '../../db/transact';

export async function getPushStatus(ctx: MemberContext): Promise<PushStatus> {
  const tokenCount = await ctx.db.$count(deviceTokens, matchOwnToken(ctx));
  return { publicKey: ctx.pushSender?.publicKey ?? null, registered: tokenCount > 0 };
}

export async function registerDevice(ctx: MemberContext, token: DeviceToken): Promise<PushStatus> {
  const { pushSender, store, userId, sessionId } = ctx;
  if (!pushSender) throw new Refusal('wrong_state', "Notifications aren't set up on this server.");
  if (!pushSender.isAllowedEndpoint(token.endpoint)) {
    throw new Refusal('invalid_input', "We can't send notifications to this browser.", 'endpoint');
  }

  await transact(ctx, async (tx) => {
    // A user who signed out of this browser while offline still has a session with the same endpoint.
    await tx
      .delete(deviceTokens)
      .where(and(eq(deviceTokens.endpoint, token.endpoint), ne(deviceTokens.sessionId, sessionId)));
    await tx
      .insert(deviceTokens)
      .values({ storeId: store.id, userId, sessionId, ...token })
      .onConflictDoUpdate({
        target: [deviceTokens.storeId, deviceTokens.userId, deviceTokens.sessionId],
        set: token,
      });
  });
  return getPushStatus(ctx);
}

export async function unregisterDevice(ctx: MemberContext): Promise<PushStatus> {
  await ctx.db.delete(deviceTokens).where(matchOwnToken(ctx));
  return getPushStatus(ctx);
}

function matchOwnToken({ store, userId, sessionId }: MemberContext): SQL | undefined {
  return and(
    eq(deviceTokens.storeId, store.id),
    eq(deviceTokens.userId, userId),
    eq(deviceTokens.sessionId, sessionId),
  );
}
