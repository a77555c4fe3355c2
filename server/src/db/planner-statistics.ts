import { type Client, escapeIdentifier } from 'pg';

/** Tables that prepared statements read, and in which one store can have far more rows than the average. */
const SKEWED_TABLES = ['products', 'stock_levels', 'orders', 'order_items'];

/**
 * A prepared statement's generic plan assumes a store of average size. Among many small stores that is
 * a few rows, so the plan may scan a whole store once per row. With `n_distinct = 1`, it assumes the
 * largest store instead. Drizzle's schema cannot declare a column option, so no migration sets it.
 */
export async function overrideStoreStatistics(client: Client): Promise<void> {
  const { rows } = await client.query<Record<'tableName' | 'columnName', string>>(
    `select attrelid::regclass as "tableName", attname as "columnName" from pg_attribute
      where attrelid = any($1::regclass[]) and attname in ('store_id', 'branch_id')
        and array_position(attoptions, 'n_distinct=1') is null`,
    [SKEWED_TABLES],
  );
  for (const { tableName, columnName } of rows) {
    await client.query(
      `alter table ${escapeIdentifier(tableName)} alter ${escapeIdentifier(columnName)} set (n_distinct = 1)`,
    );
  }
}
