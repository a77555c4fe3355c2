import { migrateUnderLock } from '@grocer/server/db/migrate';
import { Client, escapeIdentifier } from 'pg';
import { demoEmail } from './people';

/**
 * Runs `load` unless it has completed before in this database. The store of an interrupted load is deleted
 * first. Completion is recorded as the existence of the table `demo_loaded`.
 */
export async function loadOnce(databaseUrl: string, load: () => Promise<void>): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('grocer demo'))`);
    const marker = await client.query(`select from pg_tables where tablename = 'demo_loaded'`);
    if (marker.rowCount) return;
    await migrateUnderLock(databaseUrl);
    await deleteDemoStore(client);
    await load();
    await client.query('create table demo_loaded ()');
  } finally {
    await client.end();
  }
}

/** Deletes in one statement, so that foreign keys are checked only after all of the rows are gone. */
async function deleteDemoStore(client: Client): Promise<void> {
  const tables = await client.query<{ name: string }>(
    `select table_name as name from information_schema.columns
      where table_schema = current_schema and column_name = 'store_id'`,
  );
  const deletions = tables.rows.map(
    ({ name }, index) =>
      `deletion_${index} as (delete from ${escapeIdentifier(name)} where store_id in (table demo_store))`,
  );
  await client.query(
    `with demo_store as (
      select store_id from memberships join users on users.id = user_id where email = $1 and role = 'owner'
    ), ${deletions.join(', ')}
    delete from stores where id in (table demo_store)`,
    [demoEmail('owner')],
  );
}
