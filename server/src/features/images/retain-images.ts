import { getImageId, getImageUrl } from '@grocer/core/images/image-url';
import { notFound } from '@grocer/core/refusal';
import { and, eq, inArray } from 'drizzle-orm';
import { images } from '../../db/tables/images';
import type { Tx } from '../../db/transact';

/** Call before saving image `urls` in a row: cancels their expiry, and refuses any from another store. */
export async function retainImages(tx: Tx, storeId: string, urls: readonly string[]): Promise<void> {
  if (urls.length === 0) return;
  const rows = await tx
    .update(images)
    .set({ expiresAt: null })
    .where(and(eq(images.storeId, storeId), inArray(images.id, urls.map(getImageId))))
    .returning({ id: images.id });
  const retainedUrls = new Set(rows.map(({ id }) => getImageUrl(storeId, id)));
  if (!urls.every((url) => retainedUrls.has(url))) throw notFound('picture');
}
