import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './connect';
import { prepared } from './prepared';

/**
 * Inserts any number of rows with one prepared statement, by sending them as JSON. Drizzle's `values`
 * builds new SQL for each call, which costs more than the insert. Defaults must not be SQL expressions.
 */
export function inserter<Table extends PgTable>(
  table: Table,
): (db: Db, rows: Table['$inferInsert'][]) => Promise<Table['$inferSelect'][]> {
  const columns = Object.entries(getTableColumns<PgTable>(table));
  const shape = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(', ');
  const insert = prepared((db) =>
    db
      .insert<PgTable>(table)
      .select(sql`select * from json_to_recordset(${sql.placeholder('rows')}) as given (${sql.raw(shape)})`),
  );

  return async (db, given) => {
    const rows = given.map((values: Record<string, unknown>) => {
      const row: Record<string, unknown> = {};
      for (const [key, column] of columns)
        row[key] = values[key] ?? column.defaultFn?.() ?? column.default ?? null;
      return row;
    });
    await insert(db, { rows: JSON.stringify(rows) });
    return rows;
  };
}
