import { isOpen } from '@grocer/core/orders/status';
import { STAFF } from '@grocer/core/team/roles';
import type { Services } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { isRecentEvent } from '../../mail/notice-age';
import { claimOrderEvents, type OrderEvent } from './claim-order-events';
import { isMailDue, mailOrderUpdate } from './mail-order-update';
import { pushNotice, type PushRequest } from './push-notice';

const BATCH_SIZE = 500;

/** Turns order events into mail and push jobs in batches, so that checkout itself enqueues nothing. */
export async function enqueueOrderNotices(services: Services): Promise<void> {
  let claimedCount: number;
  do {
    claimedCount = await transact(services, (tx) => enqueueNextBatch(tx, services));
  } while (claimedCount === BATCH_SIZE);
}

async function enqueueNextBatch(tx: Tx, { clock, jobs, pushSender }: Services): Promise<number> {
  const events = await claimOrderEvents(tx, BATCH_SIZE);
  const recentEvents = events.filter(({ at }) => isRecentEvent(at, clock.now()));

  const mailRequests = recentEvents.flatMap(({ storeId, orderId, kind, status, order }) => {
    if (kind !== 'status' && kind !== 'amended') return [];
    const topic = kind === 'status' ? status : kind;
    return isMailDue(topic, order) ? [{ storeId, orderId, topic }] : [];
  });
  await jobs.enqueueBatch(tx, mailOrderUpdate, mailRequests);
  if (pushSender)
    await jobs.enqueueBatch(
      tx,
      pushNotice,
      recentEvents.flatMap((event) => toPushRequest(event) ?? []),
    );
  return events.length;
}

/** Returns undefined for an event that has no notice, or that a later event has superseded. */
function toPushRequest({
  storeId,
  orderId,
  kind,
  status,
  actorId,
  order,
}: OrderEvent): PushRequest | undefined {
  const { number, fulfilment, customerId, riderId } = order;
  if (kind === 'assigned' && isOpen(order.status)) {
    return {
      audience: { storeId, userIds: [riderId] },
      actorId,
      notice: { type: 'assigned', orderId, number },
    };
  }
  if (kind === 'status' && status === order.status) {
    const audience =
      status === 'new' ? { storeId, roles: STAFF } : { storeId, userIds: [customerId, riderId] };
    return { audience, actorId, notice: { type: 'order_status', orderId, number, status, fulfilment } };
  }
  return undefined;
}
