import { Refusal } from '@grocer/core/refusal';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { SheetRow } from '../../catalog-file/parsed-file';
import type { Services } from '../../context';
import { products } from '../../db/tables/catalog';
import { catalogImports, importProblems } from '../../db/tables/imports';
import { transact, type Tx } from '../../db/transact';
import type { Job } from '../../jobs/job';
import { announceChange } from '../../live/publish';
import { retainImages } from '../images/retain-images';
import { saveImage } from '../images/upload-image';
import { type ImportKey, isImport, publishImportChange } from './import-storage';
import type { ProductPlan } from './plan-rows';

interface ImageFetch extends ImportKey, SheetRow {
  productId: string;
  imageUrls: string[];
}

const FETCHES_PER_STORE: RateLimit = { name: 'image-fetches', tries: 20_000, perMinutes: 24 * 60 };

export const fetchProductImages: Job<ImageFetch> = {
  name: 'fetch-product-images',
  concurrency: 4,
  async run(services, payload) {
    const { storeId, importId, row, cells } = payload;
    const needsImages = (await services.db.$count(products, isProductWithoutImages(payload))) > 0;
    const { images, errorMessages } = await downloadImages(
      services,
      storeId,
      needsImages ? payload.imageUrls : [],
    );

    await transact(services, async (tx) => {
      const [progress] = await tx
        .update(catalogImports)
        .set({ pendingImageCount: sql`greatest(0, ${catalogImports.pendingImageCount} - 1)` })
        .where(isImport(payload))
        .returning({ pendingImageCount: catalogImports.pendingImageCount });
      if (images.length > 0) {
        await tx
          .update(products)
          .set({ images, updatedAt: services.clock.now() })
          .where(isProductWithoutImages(payload));
        await retainImages(tx, storeId, images);
      }
      if (progress && errorMessages.length > 0) {
        const problem = {
          reason: 'Picture not fetched',
          message: errorMessages.join('\n'),
          isSkipped: false,
        };
        await tx.insert(importProblems).values({ ...problem, storeId, importId, row, cells });
      }
      publishImportChange(tx, storeId);
      if (progress?.pendingImageCount === 0) announceChange(tx, storeId, 'catalog');
    });
  },
};

/** Enqueues one job for each plan that has image URLs, and returns their number. */
export async function enqueueImageFetches(
  tx: Tx,
  { jobs }: Services,
  key: ImportKey,
  plans: ProductPlan[],
): Promise<number> {
  const payloads = plans
    .filter(({ imageUrls }) => imageUrls.length > 0)
    .map(({ row, cells, product, imageUrls }) => ({ ...key, row, cells, productId: product.id, imageUrls }));
  await jobs.enqueueBatch(tx, fetchProductImages, payloads);
  return payloads.length;
}

async function downloadImages(
  services: Services,
  storeId: string,
  urls: string[],
): Promise<{ images: string[]; errorMessages: string[] }> {
  const images: string[] = [];
  const errorMessages: string[] = [];
  for (const url of urls) {
    try {
      await spendTry(services, FETCHES_PER_STORE, storeId);
      images.push(await saveImage(services, storeId, await services.imageFetcher.fetch(url)));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      errorMessages.push(`${error.message} (${url})`);
    }
  }
  return { images, errorMessages };
}

function isProductWithoutImages({ storeId, productId }: ImageFetch): SQL | undefined {
  return and(
    eq(products.storeId, storeId),
    eq(products.id, productId),
    not(products.archived),
    sql`cardinality(${products.images}) = 0`,
  );
}
