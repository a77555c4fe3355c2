import { and, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { proofPhotos } from '../../db/tables/doorstep';
import type { OrderRow } from '../../db/tables/orders';

export function matchProofPhoto({ storeId, id }: OrderRow): SQL | undefined {
  return and(eq(proofPhotos.storeId, storeId), eq(proofPhotos.orderId, id));
}

export async function findPhotoTime(db: Db, order: OrderRow): Promise<Date | undefined> {
  const [photo] = await db
    .select({ takenAt: proofPhotos.takenAt })
    .from(proofPhotos)
    .where(matchProofPhoto(order));
  return photo?.takenAt;
}
