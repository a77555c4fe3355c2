import { hash } from 'node:crypto';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, like, lt, sql } from 'drizzle-orm';
import type { QueryConfig } from 'pg';
import type { Db } from './connect';
import { createStatementBinder } from './prepared';
import { idempotencyKeys } from './tables/system';
import { containing } from './text-match';

export interface IdempotentRequest {
  /** Keys are the caller's own, so two callers may use the same one. */
  callerId: string;
  key: string;
  /** A hash of the path and the input. */
  fingerprint: string;
}

/**
 * Without this lock, a retry could be refused, say by a cut-off, while the first request goes on to commit.
 * The statement has no parameters, so that it can share a round trip with `begin`.
 */
export function getKeyLockStatement({ callerId, key }: IdempotentRequest): string {
  const lockId = hash('sha256', `${callerId} ${key}`, 'buffer').readBigInt64BE();
  return `select pg_advisory_xact_lock(${lockId})`;
}

const bindInsert = createStatementBinder((db) =>
  db.insert(idempotencyKeys).values({
    callerId: sql.placeholder('callerId'),
    key: sql.placeholder('key'),
    fingerprint: sql.placeholder('fingerprint'),
    answer: sql.placeholder('answer'),
  }),
);

export function buildAnswerInsert(tx: Db, request: IdempotentRequest, answer: unknown): QueryConfig {
  return bindInsert(tx, { ...request, answer });
}

export async function findAnswer(
  db: Db,
  request: IdempotentRequest,
): Promise<{ answer: unknown } | undefined> {
  const [earlier] = await db
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.callerId, request.callerId), eq(idempotencyKeys.key, request.key)));
  if (earlier && earlier.fingerprint !== request.fingerprint) {
    throw new Refusal('key_reused', 'This Idempotency-Key was already used for a different request.');
  }
  return earlier;
}

/**
 * Erases the responses that were sent to `userId` or that mention it. Other callers' keys stay used,
 * so that a retry is refused and not run twice. Scans the table.
 */
export async function eraseStoredResponses(db: Db, userId: string): Promise<void> {
  await db.delete(idempotencyKeys).where(eq(idempotencyKeys.callerId, userId));
  await db
    .update(idempotencyKeys)
    .set({ answer: null, fingerprint: '' })
    .where(like(sql`${idempotencyKeys.answer}::text`, containing(userId)));
}

/** Makes a key reusable, for a request that committed but was then undone and refused. */
export async function deleteIdempotencyKey(db: Db, { callerId, key }: IdempotentRequest): Promise<void> {
  await db
    .delete(idempotencyKeys)
    .where(and(eq(idempotencyKeys.callerId, callerId), eq(idempotencyKeys.key, key)));
}

export async function forgetOldAnswers({ db }: { db: Db }): Promise<void> {
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, sql`now() - interval '7 days'`));
}
