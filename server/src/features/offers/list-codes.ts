import type { Input } from '@grocer/core/endpoint';
import { id } from '@grocer/core/fields';
import type { offersApi } from '@grocer/core/offers/api';
import type { DiscountCode } from '@grocer/core/offers/discount-code';
import type { Page } from '@grocer/core/page';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { discountCodes } from '../../db/tables/offers';

export async function listCodes(
  { db, store }: MemberContext,
  { cursor }: Input<typeof offersApi.listCodes>,
): Promise<Page<DiscountCode>> {
  const lastId = readCursor(cursor, id);
  const rows = await db
    .select()
    .from(discountCodes)
    .where(and(eq(discountCodes.storeId, store.id), lastId ? lt(discountCodes.id, lastId) : undefined))
    .orderBy(desc(discountCodes.id))
    .limit(PAGE_LIMIT);
  return toPage(rows, (row) => row.id);
}
