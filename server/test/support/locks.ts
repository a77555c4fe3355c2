import { expect } from 'vitest';
import { query } from './site';

export async function waitForBlockedConnections(connectionCount: number) {
  await expect
    .poll(() =>
      query("select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"),
    )
    .toHaveLength(connectionCount);
}
