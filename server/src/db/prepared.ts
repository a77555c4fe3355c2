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
