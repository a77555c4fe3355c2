import { Refusal } from '@grocer/core/refusal';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { categories, productTypes } from '../../db/tables/catalog';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';

type SortedTable = typeof categories | typeof productTypes;

/** Returns the `sort` value for a row appended to the store's list. */
export function getNextSort(table: SortedTable, storeId: string): SQL {
  return sql`(select coalesce(max(sort), 0) + 1 from ${table} where store_id = ${storeId})`;
}

/** Sorts the rows in `ids` first, in that order. Any other rows follow them. */
export async function setSortOrder(ctx: MemberContext, table: SortedTable, ids: string[]): Promise<void> {
  await transact(ctx, async (tx) => {
    const rows = await tx
      .update(table)
      .set({ sort: sql`coalesce(array_position(${sql.param(ids)}::uuid[], id), ${ids.length + 1})` })
      .where(eq(table.storeId, ctx.store.id))
      .returning({ id: table.id });
    const existingIds = new Set(rows.map((row) => row.id));
    if (!ids.every((id) => existingIds.has(id))) {
      throw new Refusal('not_found', 'This list has changed. Try again.');
    }
    announceChange(tx, ctx.store.id, 'catalog');
  });
}
