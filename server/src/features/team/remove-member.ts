import type { Input, Output } from '@grocer/core/endpoint';
import { OPEN_STATUSES } from '@grocer/core/orders/status';
import type { teamApi } from '@grocer/core/team/api';
import { and, eq, inArray } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { deviceTokens } from '../../db/tables/notices';
import { type OrderRow, orders } from '../../db/tables/orders';
import { transact, type Tx } from '../../db/transact';
import { recordAuditEvent } from '../audit/record-audit-event';
import { changeOrder } from '../orders/record-change';
import { closeShift } from '../runs/close-shift';
import { updateMembership } from './update-membership';

/** Ends the member's shift. Their open orders keep their status and lose their rider, which also ends an active run. */
export function removeMember(
  ctx: MemberContext,
  { userId }: Input<typeof teamApi.removeMember>,
): Promise<Output<typeof teamApi.removeMember>> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    const member = await updateMembership(tx, { storeId, userId }, { active: false });
    await recordAuditEvent(tx, ctx, { type: 'member_removed', memberId: userId });
    await tx
      .delete(deviceTokens)
      .where(and(eq(deviceTokens.storeId, storeId), eq(deviceTokens.userId, userId)));

    const assignedOrders = await lockOpenOrders(tx, storeId, userId);
    for (const order of assignedOrders) {
      await changeOrder(tx, ctx, order, {
        kind: 'unassigned',
        note: member.name,
        set: { riderId: null, riderName: null },
      });
    }
    await closeShift(tx, ctx, userId);
    return { ...member, unassignedOrderCount: assignedOrders.length };
  });
}

function lockOpenOrders(tx: Tx, storeId: string, riderId: string): Promise<OrderRow[]> {
  return tx
    .select()
    .from(orders)
    .where(
      and(eq(orders.storeId, storeId), eq(orders.riderId, riderId), inArray(orders.status, OPEN_STATUSES)),
    )
    .orderBy(orders.id)
    .for('no key update');
}
