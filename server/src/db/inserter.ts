import { bindIfParam, getTableColumns, is, type Placeholder, SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';
import type { Db } from './connect';
import { preparedTuples } from './prepared';

type Row = Record<string, unknown>;
type RowsByTable<Tables extends Record<string, PgTable>, Model extends '$inferInsert' | '$inferSelect'> = {
  [Name in keyof Tables]: Tables[Name][Model][];
};

interface RowBuilder {
  /** Keeps only the table's columns, and generates the ids that `values` lacks. */
  buildRow: (values: Row) => Row;
  assignDefaults: (row: Row) => Row;
}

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
    const rows = mapValues(rowBuilders, ({ buildRow }, name) => inputRows[name].map(buildRow));
    await insertRows(
      db,
      mapValues(rows, (tableRows) => JSON.stringify(tableRows)),
    );
    // Only now, because sending the defaults with every row could double the size of the JSON.
    return mapValues(rowBuilders, ({ assignDefaults }, name) => rows[name].map(assignDefaults));
  };
}

/** The rows of `json`, whose keys are those of `table`, as a table named `input`. */
export function toInputTable(table: PgTable, json: string | Placeholder): SQL {
  const columns = Object.entries(getTableColumns(table));
  const recordType = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(', ');
  return sql`jsonb_to_recordset(${json}) as input (${sql.raw(recordType)})`;
}

/** Selects `key` from `toInputTable`, or `fallback` for a row that does not have it. */
export function selectInput(key: string, fallback: SQLWrapper): SQL {
  return sql`coalesce(input.${sql.identifier(key)}, ${fallback})`;
}

function createRowBuilder(table: PgTable): RowBuilder {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !is(column.default, SQL));
  // V8 would turn an object that gains this many keys one by one into a slow hash table.
  const emptyRow = Object.fromEntries(columns.map(([key]) => [key, undefined]));
  const fields = columns.map(([key, column]) => ({
    key,
    defaultFn: column.defaultFn,
    defaultValue: column.default ?? null,
  }));

  return {
    buildRow(values) {
      const row: Row = { ...emptyRow };
      for (const { key, defaultFn } of fields) row[key] = values[key] ?? defaultFn?.();
      return row;
    },
    assignDefaults(row) {
      for (const { key, defaultValue } of fields) row[key] ??= defaultValue;
      return row;
    },
  };
}

function selectFromJson(table: PgTable, placeholderName: string): SQL {
  const selectList = Object.entries(getTableColumns(table)).map(([key, column]) =>
    column.default === undefined
      ? sql.identifier(key)
      : selectInput(key, sql`${bindIfParam(column.default, column)}`.inlineParams()),
  );
  return sql`select ${sql.join(selectList, sql`, `)} from ${toInputTable(table, sql.placeholder(placeholderName))}`;
}
