/* oxlint-disable typescript/explicit-function-return-type -- Drizzle's column types exist only by inference. */
import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, bigint, numeric, timestamp, uuid } from 'drizzle-orm/pg-core';
import { v7 as newId } from 'uuid';

/** Time-ordered, so that new rows land together in an index and sort as they were made. */
export const idColumn = () =>
  uuid()
    .notNull()
    .$defaultFn(() => newId());
export const moneyColumn = () => bigint({ mode: 'number' });
export const quantityColumn = () => numeric({ precision: 15, scale: 3, mode: 'number' });
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });

export function isOneOf(column: AnyPgColumn, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams();
}
