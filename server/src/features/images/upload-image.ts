import type { Input, Output } from '@grocer/core/endpoint';
import type { imagesApi } from '@grocer/core/images/api';
import { getImageUrl } from '@grocer/core/images/image-url';
import { Refusal } from '@grocer/core/refusal';
import { eq, sql } from 'drizzle-orm';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext, Services } from '../../context';
import { one } from '../../db/rows';
import { images } from '../../db/tables/images';
import { encodeImage } from './encode-image';
import { getImageExpiry } from './image-expiry';

const UPLOADS_PER_STORE: RateLimit = { name: 'image-uploads', tries: 2000, perMinutes: 60 };
/** A user can own many stores. */
const UPLOADS_PER_USER: RateLimit = { ...UPLOADS_PER_STORE, name: 'user-image-uploads' };

export async function uploadImage(
  ctx: MemberContext,
  { file }: Input<typeof imagesApi.upload>,
): Promise<Output<typeof imagesApi.upload>> {
  await spendTry(ctx, UPLOADS_PER_USER, ctx.userId);
  await spendTry(ctx, UPLOADS_PER_STORE, ctx.store.id);
  return { url: await saveImage(ctx, ctx.store.id, await file.bytes()) };
}

/** Returns the image's URL. The image expires unless that URL is passed to `retainImages`. */
export async function saveImage(services: Services, storeId: string, bytes: Uint8Array): Promise<string> {
  const { db, clock } = services;
  await checkImageQuota(services, storeId);
  const encoded = await encodeImage(bytes);
  const rows = await db
    .insert(images)
    .values({ ...encoded, storeId, expiresAt: getImageExpiry(clock.now()) })
    .returning({ id: images.id });
  return getImageUrl(storeId, one(rows).id);
}

/** It takes no lock, so concurrent uploads can exceed the quota by their own size. */
async function checkImageQuota({ db, settings }: Services, storeId: string): Promise<void> {
  const { byteCount } = one(
    await db
      // `octet_length` reads a value's header, and not its bytes.
      .select({
        byteCount:
          sql`coalesce(sum(octet_length(${images.small}) + octet_length(${images.large})), 0)`.mapWith(
            Number,
          ),
      })
      .from(images)
      .where(eq(images.storeId, storeId)),
  );
  if (byteCount >= settings.imageQuotaGb * 1e9) {
    throw new Refusal(
      'limit_reached',
      `This store has used its ${settings.imageQuotaGb} GB for pictures. Remove some, which frees their space after a week, or ask whoever runs this service for more.`,
    );
  }
}
