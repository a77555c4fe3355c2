import { query } from './site';

/** Searches every row of every table, in any schema, for each of `values`. */
export async function searchDatabase(values: string[]) {
  const tables = await query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const matches: { table: string; value: string }[] = [];
  for (const { name } of tables) {
    const rows = await query(
      `select value from unnest($1::text[]) as value
        where exists (select from ${name} as table_row where strpos(table_row::text, value) > 0)`,
      values,
    );
    matches.push(...rows.map(({ value }) => ({ table: name, value })));
  }
  return matches;
}
