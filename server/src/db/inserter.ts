import { getTableColumns, is, SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './connect';
import { prepared } from './prepared';

/**
 * Inserts any number of rows with one prepared statement, by sending them as JSON. Drizzle's `values`
 * builds new SQL for each call, which costs more than the insert. A column with an SQL default always
 * takes that default, and is absent from the returned rows.
 */
export function inserter<Table extends PgTable>(
  table: Table,
): (db: Db, rows: Table['$inferInsert'][]) => Promise<Table['$inferSelect'][]> {
  const allColumns = Object.entries(getTableColumns<PgTable>(table));
  const jsonColumns = allColumns.filter(([, column]) => !is(column.default, SQL));
  const recordType = jsonColumns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(', ');
  const selectList = allColumns.map(([key, column]) =>
    is(column.default, SQL) ? column.default : sql.identifier(key),
  );
  // V8 would turn an object that gains this many keys one by one into a slow hash table.
  const emptyRow = Object.fromEntries(jsonColumns.map(([key]) => [key, null]));
  const insertRows = prepared((db) =>
    db.insert<PgTable>(table).select(
      sql`select ${sql.join(selectList, sql`, `)}
        from jsonb_to_recordset(${sql.placeholder('rows')}) as input (${sql.raw(recordType)})`,
    ),
  );

  return async (db, inputRows) => {
    const rows = inputRows.map((values: Record<string, unknown>) => {
      const row: Record<string, unknown> = { ...emptyRow };
      for (const [key, column] of jsonColumns)
        row[key] = values[key] ?? column.defaultFn?.() ?? column.default ?? null;
      return row;
    });
    await insertRows(db, { rows: JSON.stringify(rows) });
    return rows;
  };
}
