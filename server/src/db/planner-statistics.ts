import { type Client, escapeIdentifier } from 'pg';
import type { Database, Db } from './connect';

const ORDER_TABLES = ['orders', 'order_items'];
/** Tables that prepared statements read, and in which one store can have far more rows than the average. */
const SKEWED_TABLES = ['products', 'stock_levels', ...ORDER_TABLES];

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

/**
 * Analyzes each order table that has more than doubled since its last analysis. Plans that were cached
 * while a table was nearly empty scan it, foreign key checks included, and autovacuum looks only once a minute.
 */
export async function analyzeGrownTables({ $client: pool }: Database): Promise<void> {
  const { rows } = await pool.query<{ tableName: string }>(
    `select relname as "tableName" from pg_class
      where oid = any($1::regclass[]) and pg_stat_get_live_tuples(oid) > 2 * reltuples + 50`,
    [ORDER_TABLES],
  );
  for (const { tableName } of rows)
    await pool.query(`analyze (skip_locked) ${escapeIdentifier(tableName)} (store_id)`);
}

/**
 * While the statistics show no products for a store, every index that starts with `store_id` looks equally
 * cheap to the planner, and a lookup by SKU or id may scan the whole store. Autovacuum is too late for an import.
 */
export async function analyzeStoreColumns(db: Db): Promise<void> {
  await db.execute(
    'analyze (skip_locked) products (store_id), product_barcodes (store_id), stock_levels (store_id, branch_id)',
  );
}

/** Gives the queries after a large import current statistics, without waiting for autovacuum. */
export async function analyzeCatalogTables(db: Db): Promise<void> {
  await db.execute(
    'analyze (skip_locked) products, product_types, categories, product_barcodes, stock_levels, stock_moves',
  );
}
