import { getImageId } from '@grocer/core/images/image-url';
import { and, eq, inArray } from 'drizzle-orm';
import { images } from '../../db/tables/images';
import type { Tx } from '../../db/transact';
import { getImageExpiry } from './image-expiry';

/**
 * Call with the `urls` that a row referenced until now, before `retainImages` for the new ones.
 * They are deleted at their expiry, unless something else references them then.
 */
export async function releaseImages(
  tx: Tx,
  storeId: string,
  urls: readonly string[],
  now: Date,
): Promise<void> {
  if (urls.length === 0) return;
  await tx
    .update(images)
    .set({ expiresAt: getImageExpiry(now) })
    .where(and(eq(images.storeId, storeId), inArray(images.id, urls.map(getImageId))));
}
