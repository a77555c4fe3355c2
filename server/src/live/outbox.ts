import type { LiveMessage } from '@grocer/core/live/messages';
import { lt, sql } from 'drizzle-orm';
import type { QueryConfig } from 'pg';
import type { Db } from '../db/connect';
import { createStatementBinder } from '../db/prepared';
import { one } from '../db/rows';
import { currentSnapshot, isWrittenSince } from '../db/snapshots';
import { liveEvents } from '../db/tables/system';
import type { Audience } from './audience';

/** All of a person's sockets, or only those of one store or one session. */
export interface Disconnection {
  userId: string;
  storeId?: string;
  sessionId?: string;
}

export type LiveEvent = { audience: Audience; messages: LiveMessage[] } | { disconnect: Disconnection };

const bindInsert = createStatementBinder((db) =>
  db.insert(liveEvents).values({ events: sql.placeholder('events') }),
);

/** Send it last in a transaction, under its locks, so that ids follow the order of changes to any one row. */
export function buildOutboxInsert(tx: Db, events: LiveEvent[]): QueryConfig {
  return bindInsert(tx, { events });
}

/**
 * The events committed since an earlier read's snapshot. Reading by id would miss some, because a
 * transaction can take a lower id and commit later.
 */
export async function readOutbox(
  db: Db,
  since: string | null,
): Promise<{ snapshot: string; events: LiveEvent[] }> {
  const { rows } = await db.execute<{ snapshot: string; batches: LiveEvent[][] | null }>(sql`
    select ${currentSnapshot} as snapshot, json_agg(events order by id) as batches
    from ${liveEvents}
    where ${isWrittenSince(liveEvents.writer, since)}`);
  const { snapshot, batches } = one(rows);
  return { snapshot, events: batches?.flat() ?? [] };
}

export async function forgetOldEvents({ db }: { db: Db }): Promise<void> {
  await db.delete(liveEvents).where(lt(liveEvents.createdAt, sql`now() - interval '10 minutes'`));
}
