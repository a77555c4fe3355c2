import { after, DAY } from '@grocer/core/clock';
import { PROOF_PHOTO_RETENTION_DAYS } from '@grocer/core/doorstep/api';
import { lt } from 'drizzle-orm';
import type { Services } from '../../context';
import { proofPhotos } from '../../db/tables/doorstep';

export async function deleteExpiredPhotos({ db, clock }: Services): Promise<void> {
  const cutoff = after(clock.now(), -PROOF_PHOTO_RETENTION_DAYS * DAY);
  await db.delete(proofPhotos).where(lt(proofPhotos.takenAt, cutoff));
}
