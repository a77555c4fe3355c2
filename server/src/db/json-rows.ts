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

/** Selects the rows of `query`, in their order, as one JSON array. */
// oxlint-disable-next-line typescript/explicit-function-return-type -- A query's type exists only by inference.
export function aggregateRows<Row>(db: Db, query: SelectQuery<Row>) {
  const fieldNames = Object.keys(query._.selectedFields).map((name) => sql.identifier(name));
  const rows: SQL<JsonRow<Row>[]> = sql`coalesce(json_agg(row), '[]')`;
  return db.select({ rows }).from(sql`${query} as row ${fieldNames}`);
}
