import { getTableColumns, is, SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';
import type { Db } from './connect';
import { preparedTuples } from './prepared';

type Row = Record<string, unknown>;
type RowsByTable<Tables extends Record<string, PgTable>, Model extends '$inferInsert' | '$inferSelect'> = {
  [Name in keyof Tables]: Tables[Name][Model][];
};

/**
 * Inserts any number of rows with one prepared statement, by sending them as JSON. Drizzle's `values`
 * builds new SQL for each call, which costs more than the insert. A column with an SQL default always
 * takes that default, and is absent from the returned rows.
 */
export function inserter<Table extends PgTable>(
  table: Table,
): (db: Db, rows: Table['$inferInsert'][]) => Promise<Table['$inferSelect'][]> {
  const insertRows = createMultiTableInserter({ rows: table });
  return async (db, rows) => (await insertRows(db, { rows })).rows;
}

/** Like `inserter`, for several tables in one statement. Foreign keys are checked at its end. */
export function createMultiTableInserter<Tables extends Record<string, PgTable>>(
  tables: Tables,
): (db: Db, rows: RowsByTable<Tables, '$inferInsert'>) => Promise<RowsByTable<Tables, '$inferSelect'>> {
  const rowBuilders = mapValues(tables, createRowBuilder);
  const insertRows = preparedTuples((db) => {
    const inserts = Object.entries(tables).map(([name, table]) =>
      db.$with(`insert_${name}`).as(db.insert(table).select(selectFromJson(table, name))),
    );
    return db
      .with(...inserts)
      .select({})
      .from(sql`(select) as single_row`);
  });

  return async (db, inputRows) => {
    const rows = mapValues(rowBuilders, (buildRow, name) => inputRows[name].map(buildRow));
    await insertRows(
      db,
      mapValues(rows, (tableRows) => JSON.stringify(tableRows)),
    );
    return rows;
  };
}

/** The builder keeps only the table's columns, and fills in their defaults. */
function createRowBuilder(table: PgTable): (values: Row) => Row {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !is(column.default, SQL));
  // V8 would turn an object that gains this many keys one by one into a slow hash table.
  const defaultRow = Object.fromEntries(columns.map(([key, column]) => [key, column.default ?? null]));
  const fields = columns.map(([key, { defaultFn }]) => ({ key, defaultFn }));

  return (values) => {
    const row: Row = { ...defaultRow };
    for (const { key, defaultFn } of fields) {
      const value = values[key] ?? defaultFn?.();
      if (value !== undefined) row[key] = value;
    }
    return row;
  };
}

function selectFromJson(table: PgTable, placeholderName: string): SQL {
  const columns = Object.entries(getTableColumns(table));
  const recordType = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(', ');
  const selectList = columns.map(([key, column]) =>
    is(column.default, SQL) ? column.default : sql.identifier(key),
  );
  return sql`select ${sql.join(selectList, sql`, `)}
    from jsonb_to_recordset(${sql.placeholder(placeholderName)}) as input (${sql.raw(recordType)})`;
}
