import type { Site } from '@grocer/dev/server/start-site';
import { escapeIdentifier } from 'pg';
import { onTestFinished, vi } from 'vitest';
import { query } from '../support/site';

// A refused request still counts against its rate limit.
const tables = await query(
  `select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'`,
);

// Every committed write changes a table's row count or its newest transaction id.
const versionColumns = tables
  .map(({ tablename }) => escapeIdentifier(tablename))
  .map((table) => `(select concat(count(*), ':', max(xmin::text::bigint)) from ${table}) as ${table}`);

async function getTableVersions(site: Site): Promise<Record<string, string>> {
  const statement = { name: 'table-versions', text: `select ${versionColumns.join()}` };
  return (await site.server.services.db.$client.query(statement)).rows[0];
}

/** Returns a function that lists the tables written since this call. */
export async function watchTables(site: Site) {
  // With the clock frozen and the background work done, only a request can write.
  const frozenClock = vi.spyOn(site.clock, 'now').mockReturnValue(site.clock.now());
  onTestFinished(() => frozenClock.mockRestore());
  await site.server.catchUp();

  const initialVersions = await getTableVersions(site);
  return async () => {
    const versions = await getTableVersions(site);
    return Object.keys(versions).filter((table) => versions[table] !== initialVersions[table]);
  };
}
