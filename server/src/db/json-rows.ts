import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from './connect';
import { preparedTuples } from './prepared';
import { one } from './rows';

// Parsing one JSON value takes a fraction of the time that the driver and Drizzle need to decode each field.

/** Its selection must be flat. */
type SelectQuery<Row> = SQLWrapper & { _: { result: Row[]; selectedFields: object } };

/** A timestamp arrives as ISO 8601 text, with an offset. */
export type JsonRow<Row> = { [Key in keyof Row]: JsonValue<Row[Key]> };
type JsonValue<Value> = Value extends Date ? string : Value;

/** Returns the rows of `query`, which PostgreSQL sends as one JSON array. */
export async function selectAsJson<Row>(db: Db, query: SelectQuery<Row>): Promise<JsonRow<Row>[]> {
  return one(await aggregateRows(db, query)).rows;
}

/** Like `selectAsJson`, as a prepared statement. */
export function preparedJson<Row>(
  build: (db: Db) => SelectQuery<Row>,
  options?: { cachePlan: boolean },
): (db: Db, values: Record<string, unknown>) => Promise<JsonRow<Row>[]> {
  const selectRows = preparedTuples<[JsonRow<Row>[]]>((db) => aggregateRows(db, build(db)), options);
  return async (db, values) => one(await selectRows(db, values))[0];
}

/** Like `preparedJson`, but PostgreSQL sends an array for each field. That is cheaper for many narrow rows. */
export function preparedColumnarJson<Row>(
  build: (db: Db) => SelectQuery<Row>,
  options?: { cachePlan: boolean },
): (db: Db, values: Record<string, unknown>) => Promise<JsonRow<Row>[]> {
  let fieldNames: string[] = [];
  const selectColumns = preparedTuples<unknown[][]>((db) => {
    const query = build(db);
    fieldNames = Object.keys(query._.selectedFields);
    const columns = fieldNames.map((name) => [name, aggregateValues(sql.identifier(name))]);
    return db.select(Object.fromEntries(columns)).from(aliasAsRow(query));
  }, options);

  return async (db, values) => {
    const columns = one(await selectColumns(db, values));
    return one(columns).map((_, rowIndex) => {
      const row: Record<string, unknown> = {};
      fieldNames.forEach((name, columnIndex) => (row[name] = columns[columnIndex]?.[rowIndex]));
      return row as JsonRow<Row>;
    });
  };
}

/** Selects the rows of `query`, in their order, as one JSON array. */
// oxlint-disable-next-line typescript/explicit-function-return-type -- A query's type exists only by inference.
export function aggregateRows<Row>(db: Db, query: SelectQuery<Row>) {
  return db.select({ rows: aggregateValues<JsonRow<Row>>(sql`row`) }).from(aliasAsRow(query));
}

function aggregateValues<Value>(value: SQLWrapper): SQL<Value[]> {
  return sql`coalesce(json_agg(${value}), '[]')`;
}

/** Names the subquery `row`, and its columns after its fields. */
function aliasAsRow(query: SelectQuery<unknown>): SQL {
  const fieldNames = Object.keys(query._.selectedFields).map((name) => sql.identifier(name));
  return sql`${query} as row ${fieldNames}`;
}
