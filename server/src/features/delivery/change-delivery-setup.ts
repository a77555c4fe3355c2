import type { MemberContext } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { lockStore } from '../stores/lock-store';

/** Runs `change` in a transaction that locks the store's row, so limit checks cannot race, and notifies clients. */
export function changeDeliverySetup<Result>(
  ctx: MemberContext,
  change: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, async (tx) => {
    await lockStore(tx, ctx.store.id);
    announceChange(tx, ctx.store.id, 'delivery');
    return change(tx);
  });
}
