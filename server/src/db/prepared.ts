import { fillPlaceholders, type Query, type SQL, sql } from 'drizzle-orm';
import type { Db } from './connect';

interface Statement<Result> {
  execute: (values: Record<string, unknown>) => Promise<Result>;
}

let statementCount = 0;

/**
 * For queries on a busy path: Drizzle builds the SQL, and PostgreSQL parses it, once per connection.
 * The values fill the query's `sql.placeholder`s.
 */
export function prepared<Result>(
  build: (db: Db) => { prepare: (name: string) => Statement<Result> },
): (db: Db, values: Record<string, unknown>) => Promise<Result> {
  const name = `statement_${++statementCount}`;
  const statements = new WeakMap<Db, Statement<Result>>();
  return (db, values) => {
    const statement = statements.get(db) ?? build(db).prepare(name);
    statements.set(db, statement);
    return statement.execute(values);
  };
}

/**
 * Like `prepared`, but returns each row as an array of the driver's values, in which `numeric` and `bigint`
 * are strings. For a page of narrow rows, Drizzle's own row mapping takes longer than the rest of the query.
 */
export function preparedTuples<Tuple extends unknown[]>(
  build: (db: Db) => { toSQL: () => Query },
  { cachePlan = true } = {},
): (db: Db, values: Record<string, unknown>) => Promise<Tuple[]> {
  const name = cachePlan ? `statement_${++statementCount}` : undefined;
  let query: Query | undefined;

  return async (db, values) => {
    query ??= build(db).toSQL();
    const { rows } = await db.$client.query<Tuple>(
      { name, text: query.sql, rowMode: 'array' },
      fillPlaceholders(query.params, values),
    );
    return rows;
  };
}

/**
 * A placeholder whose value the planner cannot see. PostgreSQL plans a prepared statement again on every
 * execution if knowing a value lowers its cost estimate, even when the plan stays the same.
 */
export function createOpaquePlaceholder(name: string, sqlType: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(sqlType)})`;
}
