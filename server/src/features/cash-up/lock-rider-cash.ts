import type { RiderCash } from '@grocer/core/cash-up/api';
import { Refusal } from '@grocer/core/refusal';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { memberships } from '../../db/tables/team';
import type { Tx } from '../../db/transact';
import { findRiderCash } from './rider-cash';

/** Serialises a rider's floats and cash-ups on their membership row. Only an owner may change their own. */
export async function lockRiderCash(
  tx: Tx,
  { store, userId, role }: MemberContext,
  riderId: string,
): Promise<RiderCash> {
  if (riderId === userId && role !== 'owner') {
    throw new Refusal('forbidden', 'This is your own cash. Ask a colleague to do this.');
  }
  await tx
    .select()
    .from(memberships)
    .where(and(eq(memberships.storeId, store.id), eq(memberships.userId, riderId)))
    .for('no key update');
  return findRiderCash(tx, store.id, riderId);
}
