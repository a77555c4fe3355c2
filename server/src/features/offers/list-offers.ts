import type { Input, Output } from '@grocer/core/endpoint';
import { id } from '@grocer/core/fields';
import type { offersApi } from '@grocer/core/offers/api';
import type { Offer } from '@grocer/core/offers/offer';
import type { Page } from '@grocer/core/page';
import { and, desc, eq, lt } from 'drizzle-orm';
import { getStoreDate } from '../../calendar';
import type { MemberContext, PublicContext } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { discountCodes, offers } from '../../db/tables/offers';
import { loadStore } from '../stores/load-store';
import { loadRunningOffers } from './load-running-offers';
import { isRunning } from './period-filters';

export async function listOffers(
  { db, store }: MemberContext,
  { cursor }: Input<typeof offersApi.list>,
): Promise<Page<Offer>> {
  const lastId = readCursor(cursor, id);
  const rows = await db
    .select()
    .from(offers)
    .where(and(eq(offers.storeId, store.id), lastId ? lt(offers.id, lastId) : undefined))
    .orderBy(desc(offers.id))
    .limit(PAGE_LIMIT);
  return toPage(rows, (row) => row.id);
}

export async function listRunningOffers(
  { db, clock }: PublicContext,
  { storeId }: Input<typeof offersApi.listRunning>,
): Promise<Output<typeof offersApi.listRunning>> {
  const store = await loadStore(db, storeId);
  const { items } = await loadRunningOffers(db, { store, clock });
  const runningCodes = await db
    .select({ id: discountCodes.id })
    .from(discountCodes)
    .where(and(eq(discountCodes.storeId, storeId), isRunning(discountCodes, getStoreDate({ store, clock }))))
    .limit(1);
  return { offers: items, acceptsCodes: runningCodes.length > 0 };
}
