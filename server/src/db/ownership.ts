import { and, eq, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

/** Matches the rows of `table` that belong to one member of one store. */
export function isOwnedBy(
  table: { storeId: AnyPgColumn; userId: AnyPgColumn },
  member: { store: { id: string }; userId: string },
): SQL | undefined {
  return and(eq(table.storeId, member.store.id), eq(table.userId, member.userId));
}
