import { getImageUrl } from '@grocer/core/images/image-url';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Services } from '../../context';
import { products } from '../../db/tables/catalog';
import { images } from '../../db/tables/images';
import { orderItems } from '../../db/tables/orders';
import { stores } from '../../db/tables/stores';
import { transact, type Tx } from '../../db/transact';
import { retainImages } from './retain-images';

/** An expired image that a product, the logo or an order line still references is retained instead. */
export async function deleteExpiredImages(services: Services): Promise<void> {
  const isExpired = lt(images.expiresAt, services.clock.now());
  const storeRows = await services.db
    .selectDistinct({ storeId: images.storeId })
    .from(images)
    .where(isExpired);

  for (const { storeId } of storeRows) {
    const isCandidate = and(eq(images.storeId, storeId), isExpired);
    await transact(services, async (tx) => {
      const candidates = await tx
        .select({ id: images.id })
        .from(images)
        .where(isCandidate)
        .orderBy(images.id)
        .for('update');
      const urls = candidates.map(({ id }) => getImageUrl(storeId, id));
      await retainImages(tx, storeId, await filterReferencedUrls(tx, storeId, urls));
      await tx.delete(images).where(isCandidate);
    });
  }
}

async function filterReferencedUrls(tx: Tx, storeId: string, urls: string[]): Promise<string[]> {
  const { rows } = await tx.execute<{ url: string }>(sql`
    select distinct url from (
      select ${stores.logoUrl} as url from ${stores} where ${stores.id} = ${storeId}
      union all
      select unnest(${products.images}) from ${products}
      where ${products.storeId} = ${storeId} and not ${products.archived}
      union all
      select ${orderItems.image} from ${orderItems} where ${orderItems.storeId} = ${storeId}
    ) as referenced_urls
    where url = any(${sql.param(urls)})`);
  return rows.map(({ url }) => url);
}
