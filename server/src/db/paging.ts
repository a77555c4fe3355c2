import { type Page, PAGE_SIZE } from '@grocer/core/page';
import { Refusal } from '@grocer/core/refusal';
import { type Placeholder, sql } from 'drizzle-orm';
import type { z } from 'zod';

/** One row more than a page, to learn whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

/**
 * For `limit` in a prepared statement. Drizzle binds a number as a parameter, and PostgreSQL plans a query
 * with an unknown limit again on every execution.
 */
export const INLINE_PAGE_LIMIT = sql.raw(String(PAGE_LIMIT)) as unknown as Placeholder;

export function toPage<Row>(rows: Row[], sortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  const nextCursor =
    last === undefined ? null : Buffer.from(JSON.stringify(sortKey(last))).toString('base64url');
  return { items, nextCursor };
}

/** The sort key of the last row of the page before. */
export function readCursor<Key>(cursor: string | undefined, sortKey: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return sortKey.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_input', 'That cursor is not from this list.', 'cursor');
  }
}
