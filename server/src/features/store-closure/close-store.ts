import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import type { storeClosureApi } from '@grocer/core/store-closure/api';
import type { Store } from '@grocer/core/stores/api';
import { and, eq, ne } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { slots } from '../../db/tables/delivery';
import { deviceTokens } from '../../db/tables/notices';
import { branches, stores } from '../../db/tables/stores';
import { invitations, memberships } from '../../db/tables/team';
import { tillKeys } from '../../db/tables/tills';
import { transact, type Tx } from '../../db/transact';
import { announceChange, disconnect } from '../../live/publish';
import { recordAuditEvent } from '../audit/record-audit-event';
import { stopCardPayments } from '../cards/accounts/disconnect-account';
import { closeShift } from '../runs/close-shift';
import { getStore } from '../stores/get-store';
import { listClosureBlockers } from './list-closure-blockers';

export async function closeStore(
  ctx: MemberContext,
  { code }: Input<typeof storeClosureApi.close>,
): Promise<Store> {
  const storeId = ctx.store.id;
  if (code !== ctx.store.code) throw new Refusal('invalid_input', "That isn't this store's code.", 'code');

  return transact(ctx, async (tx) => {
    const store = one(
      await tx.update(stores).set({ closed: true }).where(eq(stores.id, storeId)).returning(),
    );
    await revokeAccess(tx, ctx);

    // A top-up share-locks the card method and a checkout its slot, so each either commits before the
    // blockers are read or is refused.
    await stopCardPayments(tx, ctx);
    await tx.update(slots).set({ archived: true }).where(eq(slots.storeId, storeId));
    const [blocker] = (await listClosureBlockers({ db: tx, store })).items;
    if (blocker) throw new Refusal('in_use', blocker.message);

    await tx.update(branches).set({ open: false }).where(eq(branches.storeId, storeId));
    await recordAuditEvent(tx, ctx, { type: 'store_closed' });
    announceChange(tx, storeId, 'store');
    return getStore({ db: tx, store });
  });
}

/** Revokes every credential and membership except those of the owners. */
async function revokeAccess(tx: Tx, ctx: MemberContext): Promise<void> {
  const storeId = ctx.store.id;
  for (const table of [invitations, tillKeys, deviceTokens]) {
    await tx.delete(table).where(eq(table.storeId, storeId));
  }

  const removedMembers = await tx
    .update(memberships)
    .set({ active: false })
    .where(and(eq(memberships.storeId, storeId), memberships.active, ne(memberships.role, 'owner')))
    .returning();
  for (const { userId, role } of removedMembers) {
    disconnect(tx, { userId, storeId });
    if (role !== 'customer') await closeShift(tx, ctx, userId);
  }
}
