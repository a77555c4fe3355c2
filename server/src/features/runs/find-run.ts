import { and, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { type RunRow, runs } from '../../db/tables/runs';
import type { Tx } from '../../db/transact';

export type RunKey = Pick<RunRow, 'storeId' | 'riderId'>;

export function matchRun({ storeId, riderId }: RunKey): SQL | undefined {
  return and(eq(runs.storeId, storeId), eq(runs.riderId, riderId));
}

export async function findRun(db: Db, key: RunKey): Promise<RunRow | undefined> {
  const [run] = await db.select().from(runs).where(matchRun(key));
  return run;
}

export async function lockRun(tx: Tx, key: RunKey): Promise<RunRow | undefined> {
  const [run] = await tx.select().from(runs).where(matchRun(key)).for('update');
  return run;
}
