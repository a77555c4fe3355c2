/* oxlint-disable typescript/explicit-function-return-type -- Drizzle's column types exist only by inference. */
import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, bigint, customType, numeric, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createId } from './create-id';

export const idColumn = () => uuid().notNull().$defaultFn(createId);
export const moneyColumn = () => bigint({ mode: 'number' });
export const quantityColumn = () => numeric({ precision: 15, scale: 3, mode: 'number' });
export const percentColumn = () => numeric({ precision: 6, scale: 3, mode: 'number' });
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });

const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });
const currentTransactionId = sql`pg_current_xact_id()`;

/** The transaction that last wrote the row, for `isWrittenSince`. A raw SQL update must set it. */
export const writerColumn = () =>
  transactionId()
    .notNull()
    .default(currentTransactionId)
    .$onUpdate(() => currentTransactionId);

export function isOneOf(column: AnyPgColumn, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams();
}
