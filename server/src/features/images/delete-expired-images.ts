import { lt } from 'drizzle-orm';
import type { Services } from '../../context';
import { images } from '../../db/tables/images';

export async function deleteExpiredImages({ db, clock }: Services): Promise<void> {
  await db.delete(images).where(lt(images.expiresAt, clock.now()));
}
