import type { Customer, customersApi } from '@grocer/core/customers/api';
import type { Input } from '@grocer/core/endpoint';
import { OWNERS } from '@grocer/core/team/roles';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isOwnedBy } from '../../db/ownership';
import { invitations, memberships } from '../../db/tables/team';
import { transact } from '../../db/transact';
import { disconnect, publish } from '../../live/publish';
import { recordAuditEvent } from '../audit/record-audit-event';
import { lockStore } from '../stores/lock-store';
import { getCustomer } from './get-customer';

/** A blocked membership is inactive, so the access check refuses it with no extra query. Orders and wallet stay. */
export function setCustomerBlocked(
  ctx: MemberContext,
  { userId, blocked }: Input<typeof customersApi.setBlocked>,
): Promise<Customer> {
  const { store } = ctx;
  return transact(ctx, async (tx) => {
    await lockStore(tx, store.id);
    const customer = await getCustomer({ db: tx, store }, { userId });
    if (customer.blocked === blocked) return customer;

    // Accepting an invitation lifts a block, so one that was sent before the block is revoked.
    if (blocked) {
      await tx
        .delete(invitations)
        .where(and(eq(invitations.storeId, store.id), eq(invitations.email, customer.email)));
    }
    await tx
      .update(memberships)
      .set({ blocked, active: !blocked })
      .where(and(isOwnedBy(memberships, { store, userId }), eq(memberships.role, 'customer')));
    await recordAuditEvent(tx, ctx, {
      type: blocked ? 'customer_blocked' : 'customer_unblocked',
      memberId: userId,
    });
    disconnect(tx, { userId, storeId: store.id });
    publish(tx, { storeId: store.id, roles: OWNERS }, { type: 'changed', topic: 'team' });
    return getCustomer({ db: tx, store }, { userId });
  });
}
