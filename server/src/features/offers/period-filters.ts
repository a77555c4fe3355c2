import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

type PeriodColumns = Record<'startDate' | 'endDate', AnyPgColumn>;

export function hasNotEnded({ endDate }: PeriodColumns, today: string): SQL {
  return sql`(${endDate} is null or ${endDate} >= ${today})`;
}

export function isRunning(table: PeriodColumns, today: string): SQL {
  return sql`(${table.startDate} <= ${today} and ${hasNotEnded(table, today)})`;
}
