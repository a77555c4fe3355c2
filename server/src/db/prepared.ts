import { fillPlaceholders, type Query, type SQL, sql } from 'drizzle-orm';
import type { QueryArrayConfig } from 'pg';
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

type QueryBuilder = (db: Db) => { toSQL: () => Query };

/** Like `prepared`, but returns the statement with its serialized values, for the caller to send. */
export function createStatementBinder(
  build: QueryBuilder,
  { cachePlan = true } = {},
): (db: Db, values: Record<string, unknown>) => QueryArrayConfig {
  const name = cachePlan ? `statement_${++statementCount}` : undefined;
  let query: Query | undefined;

  return (db, values) => {
    query ??= build(db).toSQL();
    return { name, text: query.sql, values: fillPlaceholders(query.params, values), rowMode: 'array' };
  };
}

/**
 * Like `prepared`, but returns each row as an array of the driver's values, in which `numeric` and `bigint`
 * are strings. Drizzle's own row mapping takes longer than the rest of a small query.
 */
export function preparedTuples<Tuple extends unknown[]>(
  build: QueryBuilder,
  options?: { cachePlan: boolean },
): (db: Db, values: Record<string, unknown>) => Promise<Tuple[]> {
  const bindStatement = createStatementBinder(build, options);
  return async (db, values) => (await db.$client.query<Tuple>(bindStatement(db, values))).rows;
}

/** For an array parameter of ids or numbers, which need none of the escaping that the driver would run. */
export function toArrayLiteral(values: Iterable<string | number>): string {
  return `{${[...values].join()}}`;
}

/**
 * A placeholder whose value the planner cannot see. PostgreSQL plans a prepared statement again on every
 * execution if knowing a value lowers its cost estimate, even when the plan stays the same.
 */
export function createOpaquePlaceholder(name: string, sqlType: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(sqlType)})`;
}
