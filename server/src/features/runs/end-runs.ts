import { STAFF } from '@grocer/core/team/roles';
import { and, eq } from 'drizzle-orm';
import { runs } from '../../db/tables/runs';
import type { Tx } from '../../db/transact';
import { publish } from '../../live/publish';
import { publishRunChange } from './publish-run-change';

/** Deletes a rider's runs, or only those of one store or one session, together with their stored positions. */
export async function endRuns(
  tx: Tx,
  { riderId, storeId, sessionId }: { riderId: string; storeId?: string; sessionId?: string },
): Promise<void> {
  const endedRuns = await tx
    .delete(runs)
    .where(
      and(
        eq(runs.riderId, riderId),
        storeId ? eq(runs.storeId, storeId) : undefined,
        sessionId ? eq(runs.sessionId, sessionId) : undefined,
      ),
    )
    .returning();

  for (const run of endedRuns) {
    await publishRunChange(tx, run);
    if (!run.location) continue;
    publish(
      tx,
      { storeId: run.storeId, roles: STAFF },
      { table: 'rider_locations', eventType: 'DELETE', new: null, old: run.location },
    );
  }
}
