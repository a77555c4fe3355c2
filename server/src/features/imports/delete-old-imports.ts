import { after, DAY } from '@grocer/core/clock';
import { and, lt, ne } from 'drizzle-orm';
import type { Services } from '../../context';
import { catalogImports } from '../../db/tables/imports';

const IMPORT_LIFETIME_MS = 7 * DAY;

export async function deleteOldImports({ db, clock }: Services): Promise<void> {
  const cutoff = after(clock.now(), -IMPORT_LIFETIME_MS);
  await db
    .delete(catalogImports)
    .where(and(lt(catalogImports.createdAt, cutoff), ne(catalogImports.state, 'running')));
}
