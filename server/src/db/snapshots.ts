import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

export const currentSnapshot = sql<string>`pg_current_snapshot()::text`;

/**
 * Matches rows whose `writer` transaction was not visible in `snapshot`, whatever the commit order.
 * The upper bound excludes rows restored from a dump, which hold another cluster's transaction ids.
 */
export function isWrittenSince(writer: SQLWrapper, snapshot: SQLWrapper | string | null): SQL {
  return sql`(${writer} >= pg_snapshot_xmin(${snapshot}::pg_snapshot)
    and ${writer} < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(${writer}, ${snapshot}::pg_snapshot))`;
}
