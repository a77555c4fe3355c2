import { after, DAY } from '@grocer/core/clock';
import { type Page, PAGE_SIZE, wholeList } from '@grocer/core/page';
import { MISS_RETENTION_DAYS, type SearchMiss } from '@grocer/core/search/api';
import { desc, eq, lt, sql } from 'drizzle-orm';
import type { MemberContext, Services } from '../../context';
import { searchMisses } from '../../db/tables/search';
import { loadSearchIndex } from './load-index';

const MIN_QUERY_LENGTH = 3;
const MAX_QUERY_LENGTH = 40;
/** Guests can search, so the rows per store are bounded. */
const MAX_STORED_MISSES = 5000;

export async function recordSearchMiss(
  { db, clock }: Services,
  storeId: string,
  query: string,
): Promise<void> {
  if (query.length < MIN_QUERY_LENGTH || query.length > MAX_QUERY_LENGTH) return;
  if ((await db.$count(searchMisses, eq(searchMisses.storeId, storeId))) >= MAX_STORED_MISSES) return;
  const lastSearchedAt = clock.now();
  await db
    .insert(searchMisses)
    .values({ storeId, query: query.toLowerCase(), searchCount: 1, lastSearchedAt })
    .onConflictDoUpdate({
      target: [searchMisses.storeId, searchMisses.query],
      set: { searchCount: sql`${searchMisses.searchCount} + 1`, lastSearchedAt },
    });
}

export async function listSearchMisses(ctx: MemberContext): Promise<Page<SearchMiss>> {
  const index = await loadSearchIndex(ctx, ctx.store.id);
  const misses = await ctx.db
    .select()
    .from(searchMisses)
    .where(eq(searchMisses.storeId, ctx.store.id))
    .orderBy(desc(searchMisses.searchCount), searchMisses.query)
    .limit(2 * PAGE_SIZE);
  // Search runs during typing, so a query's prefixes are recorded too.
  const isPrefix = (query: string): boolean =>
    misses.some((other) => other.query !== query && other.query.startsWith(query));
  const unresolved = misses.filter(({ query }) => !isPrefix(query) && index.search(query).length === 0);
  return wholeList(unresolved.slice(0, PAGE_SIZE));
}

export async function deleteExpiredSearchMisses({ db, clock }: Services): Promise<void> {
  await db
    .delete(searchMisses)
    .where(lt(searchMisses.lastSearchedAt, after(clock.now(), -MISS_RETENTION_DAYS * DAY)));
}
