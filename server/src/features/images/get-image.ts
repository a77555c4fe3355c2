import type { Download, Input } from '@grocer/core/endpoint';
import type { imagesApi } from '@grocer/core/images/api';
import { and, eq } from 'drizzle-orm';
import type { PublicContext } from '../../context';
import { found } from '../../db/rows';
import { images } from '../../db/tables/images';

export async function getImage(
  { db }: PublicContext,
  { storeId, imageId, size }: Input<typeof imagesApi.get>,
): Promise<Download> {
  const rows = await db
    .select({ contentType: images.contentType, bytes: images[size] })
    .from(images)
    .where(and(eq(images.storeId, storeId), eq(images.id, imageId)));
  const { contentType, bytes } = found(rows, 'picture');
  return { contentType, body: new Uint8Array(bytes), immutable: true };
}
