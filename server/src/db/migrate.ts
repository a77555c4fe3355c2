import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { overrideStoreStatistics } from './planner-statistics';

// Resolved through the package, because this module's own path differs between the source and the bundle.
const packageDirectory = dirname(createRequire(import.meta.url).resolve('@grocer/server/package.json'));

/** Drizzle's migrator takes no lock of its own, so servers that start together would collide. */
export async function migrateUnderLock(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('grocer migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: join(packageDirectory, 'migrations') });
    await overrideStoreStatistics(client);
  } finally {
    await client.end();
  }
}
