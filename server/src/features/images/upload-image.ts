import { after, DAY } from '@grocer/core/clock';
import type { Input, Output } from '@grocer/core/endpoint';
import type { imagesApi } from '@grocer/core/images/api';
import { getImageUrl } from '@grocer/core/images/image-url';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext, Services } from '../../context';
import { one } from '../../db/rows';
import { images } from '../../db/tables/images';
import { encodeImage } from './encode-image';

const UPLOADS_PER_STORE: RateLimit = { name: 'image-uploads', tries: 2000, perMinutes: 60 };
const UNUSED_IMAGE_LIFETIME_MS = 7 * DAY;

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
    .values({ ...encoded, storeId, expiresAt: after(clock.now(), UNUSED_IMAGE_LIFETIME_MS) })
    .returning({ id: images.id });
  return getImageUrl(storeId, one(rows).id);
}
