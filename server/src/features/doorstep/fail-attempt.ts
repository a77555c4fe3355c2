import type { doorstepApi } from '@grocer/core/doorstep/api';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { proofPhotos } from '../../db/tables/doorstep';
import { transact } from '../../db/transact';
import { matchProofPhoto } from '../handover/proof-photos';
import { lockOrder } from '../orders/find-order';
import { changeOrder } from '../orders/record-change';
import { checkAtHandover } from './check-state';
import { notifyFailedAttempt } from './send-notices';

/** Responds without the order, because its rider may no longer see it. */
export function failAttempt(
  ctx: MemberContext,
  { orderId, reason }: Input<typeof doorstepApi.failAttempt>,
): Promise<Record<string, never>> {
  return transact(ctx, async (tx) => {
    const order = await lockOrder(tx, ctx, orderId);
    checkAtHandover(ctx, order);
    if (order.status !== 'out' || order.failedAttemptReason !== null) {
      throw new Refusal('wrong_state', "This order isn't on its way to the customer.");
    }

    // A photo of this attempt must not count as proof of the next.
    await tx.delete(proofPhotos).where(matchProofPhoto(order));
    await changeOrder(tx, ctx, order, {
      kind: 'doorstep',
      note: `Delivery failed: ${reason}`,
      set: { failedAttemptReason: reason, riderId: null, riderName: null },
    });
    await notifyFailedAttempt(tx, ctx, order, reason);
    return {};
  });
}
