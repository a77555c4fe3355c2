import type { doorstepApi } from '@grocer/core/doorstep/api';
import type { Input } from '@grocer/core/endpoint';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext } from '../../context';
import { proofPhotos } from '../../db/tables/doorstep';
import { transact } from '../../db/transact';
import { encodeImage } from '../images/encode-image';
import { lockOrder } from '../orders/find-order';
import { checkAtHandover } from './check-state';

const PHOTOS_PER_USER: RateLimit = { name: 'proof-photos', tries: 200, perMinutes: 60 };

export async function uploadProofPhoto(
  ctx: MemberContext,
  { orderId, file }: Input<typeof doorstepApi.uploadPhoto>,
): Promise<Record<string, never>> {
  await spendTry(ctx, PHOTOS_PER_USER, ctx.userId);
  const { contentType, large: bytes } = await encodeImage(await file.bytes());
  const photo = { contentType, bytes, takenAt: ctx.clock.now() };

  return transact(ctx, async (tx) => {
    checkAtHandover(ctx, await lockOrder(tx, ctx, orderId));
    await tx
      .insert(proofPhotos)
      .values({ ...photo, storeId: ctx.store.id, orderId })
      .onConflictDoUpdate({ target: [proofPhotos.storeId, proofPhotos.orderId], set: photo });
    return {};
  });
}
