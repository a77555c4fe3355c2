import type { TeamMember } from '@grocer/core/team/api';
import type { Actor } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { changeOrder } from './record-change';

/** Assigns a locked order to `rider`, or unassigns it if that is undefined. */
export async function setRider(
  tx: Tx,
  actor: Actor,
  order: OrderRow,
  rider: TeamMember | undefined,
): Promise<OrderRow> {
  const riderId = rider?.userId ?? null;
  if (order.riderId === riderId) return order;
  return changeOrder(tx, actor, order, {
    kind: rider ? 'assigned' : 'unassigned',
    note: rider?.name ?? order.riderName ?? '',
    set: { riderId, riderName: rider?.name ?? null, failedAttemptReason: null },
  });
}
