import type { Notice } from '@grocer/core/live/messages';
import type { DeviceToken } from '@grocer/core/notices/api';
import { formatNotice, getOrderLinkPath, type PushMessage } from '@grocer/core/notices/notice';
import { and, eq, gt, inArray, ne, or } from 'drizzle-orm';
import type { Services } from '../../context';
import { sessions } from '../../db/tables/auth';
import { deviceTokens } from '../../db/tables/notices';
import { stores } from '../../db/tables/stores';
import { memberships } from '../../db/tables/team';
import type { Job } from '../../jobs/job';
import type { Audience } from '../../live/audience';

export interface PushRequest {
  audience: Audience;
  /** The user who caused the notice, and who is not sent it. */
  actorId: string | null;
  notice: Notice;
}

export const pushNotice: Job<PushRequest> = {
  name: 'push-notice',
  concurrency: 5,
  async run(services, request) {
    const { audience, notice } = request;
    const body = formatNotice(notice);
    const path = getOrderLinkPath(audience.storeId, notice.orderId);
    const devices = await listDevices(services, request);
    await Promise.all(
      devices.map(({ token, storeName }) => sendToDevice(services, token, { title: storeName, body, path })),
    );
  },
};

function listDevices(
  { db, clock }: Services,
  { audience: { storeId, roles = [], userIds = [] }, actorId }: PushRequest,
): Promise<{ token: DeviceToken; storeName: string }[]> {
  return db
    .select({ token: { endpoint: deviceTokens.endpoint, keys: deviceTokens.keys }, storeName: stores.name })
    .from(memberships)
    .innerJoin(stores, eq(stores.id, memberships.storeId))
    .innerJoin(
      deviceTokens,
      and(eq(deviceTokens.storeId, memberships.storeId), eq(deviceTokens.userId, memberships.userId)),
    )
    .innerJoin(sessions, and(eq(sessions.id, deviceTokens.sessionId), gt(sessions.expiresAt, clock.now())))
    .where(
      and(
        eq(memberships.storeId, storeId),
        memberships.active,
        or(
          inArray(memberships.role, roles),
          inArray(
            memberships.userId,
            userIds.filter((userId) => userId !== null),
          ),
        ),
        actorId ? ne(memberships.userId, actorId) : undefined,
      ),
    );
}

/** A failure is logged and not retried, because a retry would repeat the notice on the other devices. */
async function sendToDevice(
  { db, log, pushSender }: Services,
  token: DeviceToken,
  message: PushMessage,
): Promise<void> {
  try {
    const outcome = await pushSender?.send(token, message);
    if (outcome === 'expired') await db.delete(deviceTokens).where(eq(deviceTokens.endpoint, token.endpoint));
  } catch (err) {
    log.warn({ err }, 'A push notice could not be sent');
  }
}
