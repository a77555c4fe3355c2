import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

/** Runs queries, in a transaction or outside one. */
export type Db<Client = Pool | PoolClient> = NodePgDatabase & { $client: Client };
export type Database = Db<Pool>;

const SESSION_SETTINGS = [
  // Subqueries that seldom run inflate cost estimates, and JIT compilation then takes longer than the query.
  'set jit = off',
  // Stored responses and events are compressed under a transaction's locks. Not every build has LZ4.
  `select set_config(name, 'lz4', false) from pg_settings
    where name = 'default_toast_compression' and 'lz4' = any(enumvals)`,
].join(';');

export function connect(databaseUrl: string, log: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // A new connection has to parse and plan every prepared statement again.
    idleTimeoutMillis: 300_000,
    pipeline: true,
    // oxlint-disable-next-line typescript/no-misused-promises -- The pool awaits `onConnect`, although its type is void.
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
  // The pool replaces a dropped connection by itself, but an error that nobody hears ends the process.
  const report = (err: Error): void => log.warn({ err }, 'Lost a database connection');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  return queriesOn(pool);
}

export function queriesOn<Client extends Pool | PoolClient>(client: Client): Db<Client> {
  return Object.assign(drizzle({ client, casing: 'snake_case' }), { $client: client });
}
