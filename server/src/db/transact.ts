import type { PoolClient } from 'pg';
import { type LiveEvent, writeOutbox } from '../live/outbox';
import { type Database, type Db, queriesOn } from './connect';
import { findAnswer, getKeyLockStatement, type IdempotentRequest, keepAnswer } from './idempotency';

export type Tx = Db & { outbox: LiveEvent[] };

interface Scope {
  db: Database;
  idempotent?: IdempotentRequest | undefined;
}

/**
 * Runs an action's one transaction. Locks are taken in this order, and within a table by id:
 * idempotency key, import, store, membership, order, product, slot, card charge, receipt counter, wallet,
 * stock level, slot booking, discount code, run.
 *
 * A repeated idempotent request waits for the first one, fails, at the latest on its key, and then gets the
 * first result. So the result must be plain JSON, and the usual request pays for no look-up.
 */
export async function transact<Result>(scope: Scope, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  const { db, idempotent } = scope;
  const beginStatement = idempotent ? `begin; ${getKeyLockStatement(idempotent)}` : 'begin';
  try {
    return await inTransaction(db, beginStatement, async (tx) => {
      const result = await work(tx);
      if (idempotent) await keepAnswer(tx, idempotent, result);
      await writeOutbox(tx, tx.outbox);
      return result;
    });
  } catch (error) {
    const earlier = idempotent && (await findAnswer(db, idempotent));
    if (earlier) return earlier.answer as Result;
    throw error;
  }
}

// Drizzle's own `transaction` makes a new handle each time, which would lose the prepared statements.
const handles = new WeakMap<PoolClient, Db>();

async function inTransaction<Result>(
  db: Database,
  beginStatement: string,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const handle = handles.get(client) ?? queriesOn(client);
  handles.set(client, handle);
  try {
    await client.query(beginStatement);
    const result = await work(Object.assign(handle, { outbox: [] }));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
