import type { AuditCategory, AuditEntry, AuditFilters } from '@grocer/core/audit/api';
import type { Money } from '@grocer/core/money';
import { and, eq, lt, lte, or, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { isWithinDates } from '../../calendar';
import type { Db } from '../../db/connect';
import type { StoreRow } from '../../db/tables/stores';

/** The log is sorted by `at` and then by `key`, both descending. */
interface SortKey {
  at: Date;
  key: string;
}

export interface AuditScope {
  db: Db;
  store: StoreRow;
  filters: AuditFilters;
  /** The last record of the previous page. */
  lastRecord: SortKey | undefined;
  formatMoney: (amount: Money) => string;
}

export interface AuditRecord
  extends
    SortKey,
    Pick<AuditEntry, 'category' | 'userId' | 'userName' | 'action'>,
    Partial<Pick<AuditEntry, 'note' | 'productCount' | 'productId' | 'orderId' | 'walletUserId'>> {}

/** One table that the log is read from. */
export interface AuditSource {
  categories: readonly AuditCategory[];
  supportsProductFilter?: true;
  /** Returns up to `PAGE_LIMIT` records, in the order of the log. */
  listRecords: (scope: AuditScope) => Promise<AuditRecord[]>;
}

/** The "C" collation makes PostgreSQL compare keys as JavaScript does. */
export function buildKey(prefix: string, columns: AnyPgColumn[]): SQL<string> {
  return sql<string>`concat_ws(':', ${prefix}::text, ${sql.join(columns, sql`, `)}) collate "C"`;
}

/** Applies the cursor, and the filters that every source supports. */
export function matchScope(
  { store, filters: { userId, from, to, at }, lastRecord }: AuditScope,
  columns: Record<'storeId' | 'userId' | 'at', AnyPgColumn>,
  key: SQL<string>,
): SQL | undefined {
  return and(
    eq(columns.storeId, store.id),
    userId ? eq(columns.userId, userId) : undefined,
    from && to ? isWithinDates(columns.at, { from, to }, store.timeZone) : undefined,
    at ? eq(columns.at, new Date(at)) : undefined,
    lastRecord && lte(columns.at, lastRecord.at),
    lastRecord && or(lt(columns.at, lastRecord.at), lt(key, lastRecord.key)),
  );
}
