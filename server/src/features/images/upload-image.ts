import type { Input, Output } from '@grocer/core/endpoint';
import type { imagesApi } from '@grocer/core/images/api';
import { getImageUrl } from '@grocer/core/images/image-url';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext, Services } from '../../context';
import { one } from '../../db/rows';
import { images } from '../../db/tables/images';
import { encodeImage } from './encode-image';
import { getImageExpiry } from './image-expiry';

const UPLOADS_PER_STORE: RateLimit = { name: 'image-uploads', tries: 2000, perMinutes: 60 };

export async function uploadImage(
  ctx: MemberContext,
  { file }: Input<typeof imagesApi.upload>,
): Promise<Output<typeof imagesApi.upload>> {
  await spendTry(ctx, UPLOADS_PER_STORE, ctx.store.id);
  return { url: await saveImage(ctx, ctx.store.id, await file.bytes()) };
}

/** Returns the image's URL. The image expires unless that URL is passed to `retainImages`. */
export async function saveImage(
  { db, clock }: Services,
  storeId: string,
  bytes: Uint8Array,
): Promise<string> {
  const encoded = await encodeImage(bytes);
  const rows = await db
    .insert(images)
    .values({ ...encoded, storeId, expiresAt: getImageExpiry(clock.now()) })
    .returning({ id: images.id });
  return getImageUrl(storeId, one(rows).id);
}
