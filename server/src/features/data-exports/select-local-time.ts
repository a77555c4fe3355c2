import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

/** Formats the instant in `column` as `2027-01-31 14:05:09` in `timeZone`, which spreadsheets read as a time. */
export function selectLocalTime(column: AnyPgColumn, timeZone: string): SQL<string> {
  return sql`coalesce(to_char(${column} at time zone ${timeZone}, 'YYYY-MM-DD HH24:MI:SS'), '')`;
}
