import { after, DAY } from '@grocer/core/clock';
import { type Page, PAGE_SIZE, wholeList } from '@grocer/core/page';
import { MISS_RETENTION_DAYS, type SearchMiss } from '@grocer/core/search/api';
import { and, type Column, desc, eq, inArray, lt, notInArray, type SQL, sql } from 'drizzle-orm';
import type { MemberContext, Services } from '../../context';
import type { Db } from '../../db/connect';
import { one } from '../../db/rows';
import { searchMisses } from '../../db/tables/search';
import { loadSearchIndex } from './load-index';

const MIN_QUERY_LENGTH = 3;
const MAX_QUERY_LENGTH = 40;
/** Guests can search, so the rows per store are bounded. */
const MAX_STORED_MISSES = 5000;
const RETAINED_MISSES_PER_RANKING = 2000;

export async function recordSearchMiss(
  { db, clock }: Services,
  storeId: string,
  query: string,
): Promise<void> {
  if (query.length < MIN_QUERY_LENGTH || query.length > MAX_QUERY_LENGTH) return;
  const lastSearchedAt = clock.now();
  const rows = await db
    .insert(searchMisses)
    .values({ storeId, query: query.toLowerCase(), searchCount: 1, lastSearchedAt })
    .onConflictDoUpdate({
      target: [searchMisses.storeId, searchMisses.query],
      set: { searchCount: sql`${searchMisses.searchCount} + 1`, lastSearchedAt },
    })
    .returning({ searchCount: searchMisses.searchCount });
  const isNewQuery = one(rows).searchCount === 1;
  if (isNewQuery) await evictExcessMisses(db, storeId);
}

/** Retains the most frequent queries, which a flood must not displace, and the most recent, which may yet grow. */
async function evictExcessMisses(db: Db, storeId: string): Promise<void> {
  const { query, searchCount, lastSearchedAt } = searchMisses;
  const isInStore = eq(searchMisses.storeId, storeId);
  if ((await db.$count(searchMisses, isInStore)) <= MAX_STORED_MISSES) return;

  const isOutsideTop = (ranking: Column): SQL =>
    notInArray(
      query,
      db
        .select({ query })
        .from(searchMisses)
        .where(isInStore)
        .orderBy(desc(ranking))
        .limit(RETAINED_MISSES_PER_RANKING),
    );
  const excessQueries = db
    .select({ query })
    .from(searchMisses)
    .where(and(isInStore, isOutsideTop(searchCount), isOutsideTop(lastSearchedAt)))
    .for('update', { skipLocked: true });
  await db.delete(searchMisses).where(and(isInStore, inArray(query, excessQueries)));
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
