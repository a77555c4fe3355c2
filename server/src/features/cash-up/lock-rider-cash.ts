import type { RiderCash } from '@grocer/core/cash-up/api';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import type { Tx } from '../../db/transact';
import { lockMembership } from '../stores/lock-membership';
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
  await lockMembership(tx, store.id, riderId);
  return findRiderCash(tx, store.id, riderId);
}
