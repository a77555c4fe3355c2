import type { Input, Output } from '@grocer/core/endpoint';
import type { teamApi } from '@grocer/core/team/api';
import { and, eq, or } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isClaimedBy, isOpenOrder } from '../../db/order-conditions';
import { deviceTokens } from '../../db/tables/notices';
import { orders } from '../../db/tables/orders';
import { transact } from '../../db/transact';
import { recordAuditEvent } from '../audit/record-audit-event';
import { lockOrders } from '../orders/find-order';
import { setRider } from '../orders/set-rider';
import { releaseAllClaims } from '../picking/release-order';
import { closeShift } from '../runs/close-shift';
import { updateMembership } from './update-membership';

/** Ends the member's shift. Their open orders keep their status and lose them as rider or picker, which also ends a run. */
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

    // One statement locks both kinds, so that they are locked in id order.
    const isAssigned = and(isOpenOrder, eq(orders.riderId, userId));
    const lockedOrders = await lockOrders(tx, storeId, or(isAssigned, isClaimedBy(userId)));
    const assignedOrders = lockedOrders.filter(({ riderId }) => riderId === userId);
    for (const order of assignedOrders) await setRider(tx, ctx, order, undefined);
    await releaseAllClaims(tx, ctx, userId);
    await closeShift(tx, ctx, userId);
    return { ...member, unassignedOrderCount: assignedOrders.length };
  });
}
