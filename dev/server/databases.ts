import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEBIAN_SOCKETS = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';

/** `DATABASE_URL`, or else the local server as the current user. Debian lets them in only by its socket. */
export function configuredDatabaseUrl(): string {
  const socket = existsSync(DEBIAN_SOCKETS) ? `?host=${DEBIAN_SOCKETS}` : '';
  return (
    process.env.DATABASE_URL ??
    `postgresql://${encodeURIComponent(userInfo().username)}@localhost/grocer${socket}`
  );
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  try {
    await run(url, 'select 1').catch(async (error: unknown) => {
      if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
      await run(withDatabase(url, 'postgres'), `create database ${escapeIdentifier(name)}`);
    });
  } catch (cause) {
    const reason = (cause instanceof Error && cause.message) || 'nothing answered';
    throw new Error(
      `Can't reach PostgreSQL (${reason}).\nStart it, or set DATABASE_URL to a server where you may create databases, ` +
        'like postgresql://user:password@localhost:5432/grocer',
      { cause },
    );
  }
}

/** A new, empty database on the configured server. */
export async function createScratchDatabase(): Promise<{ url: string; drop: () => Promise<void> }> {
  const name = `grocer_scratch_${randomBytes(6).toString('hex')}`;
  const url = withDatabase(configuredDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => run(withDatabase(url, 'postgres'), `drop database ${name}`) };
}

function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

async function run(url: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
