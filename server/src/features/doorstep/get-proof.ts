import type { doorstepApi, Proof } from '@grocer/core/doorstep/api';
import type { Download, Input } from '@grocer/core/endpoint';
import { getRequiredProof } from '@grocer/core/orders/handover';
import { isOpen } from '@grocer/core/orders/status';
import { notFound } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { found } from '../../db/rows';
import { proofPhotos } from '../../db/tables/doorstep';
import { getDeliveryPin } from '../handover/delivery-pin';
import { findPhotoTime, matchProofPhoto } from '../handover/proof-photos';
import { findOrder } from '../orders/find-order';
import { isStaffOrCustomer } from '../orders/visibility';

export async function getProof(
  ctx: MemberContext,
  { orderId }: Input<typeof doorstepApi.getProof>,
): Promise<Proof> {
  const order = await findOrder(ctx, orderId);
  const isDeliveryDue = isOpen(order.status) && order.failedAttemptReason === null;
  const isPinVisible =
    order.customerId === ctx.userId && isDeliveryDue && getRequiredProof(order, ctx.store) === 'pin';
  const photoTime = isStaffOrCustomer(ctx, order) ? await findPhotoTime(ctx.db, order) : undefined;
  return {
    pin: isPinVisible ? getDeliveryPin(ctx.settings.secret, order.id) : null,
    photoTakenAt: photoTime?.toISOString() ?? null,
  };
}

export async function getProofPhoto(
  ctx: MemberContext,
  { orderId }: Input<typeof doorstepApi.getPhoto>,
): Promise<Download> {
  const order = await findOrder(ctx, orderId);
  if (!isStaffOrCustomer(ctx, order)) throw notFound('photo');
  const photo = found(await ctx.db.select().from(proofPhotos).where(matchProofPhoto(order)), 'photo');
  return { contentType: photo.contentType, body: new Uint8Array(photo.bytes) };
}
