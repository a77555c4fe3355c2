import { STAFF } from '@grocer/core/team/roles';
import { eq } from 'drizzle-orm';
import { runs } from '../../db/tables/runs';
import type { Tx } from '../../db/transact';
import { publish } from '../../live/publish';
import { matchRun, type RunKey } from './find-run';
import { publishRunChange } from './publish-run-change';

/** Deletes one rider's run, or a session's runs in every store, together with the stored position. */
export async function endRuns(tx: Tx, key: RunKey | { sessionId: string }): Promise<void> {
  const endedRuns = await tx
    .delete(runs)
    .where('riderId' in key ? matchRun(key) : eq(runs.sessionId, key.sessionId))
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
