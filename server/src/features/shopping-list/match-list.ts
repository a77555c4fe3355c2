import { setImmediate } from 'node:timers/promises';
import type { Input, Output } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { MAX_LIST_ENTRIES, type shoppingListApi } from '@grocer/core/shopping-list/api';
import type { ListEntry } from '@grocer/core/shopping-list/parse-entry';
import { parseList, splitConjunction } from '@grocer/core/shopping-list/parse-list';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { PublicContext } from '../../context';
import { filterProducts } from '../catalog/filter-products';
import { loadSearchIndex } from '../search/load-index';
import type { SearchIndex } from '../search/search-index';
import { chooseBranch } from '../stores/branches';
import { loadStoreBranches } from '../stores/load-store';
import { rankOptions } from './rank-options';

interface SearchResult {
  entry: ListEntry;
  productIds: string[];
}

const LONG_LISTS: RateLimit = { name: 'shopping-lists', tries: 30, perMinutes: 1 };
/** A shorter list costs about as much as a search, which has no rate limit of its own. */
const MIN_LIMITED_ENTRY_COUNT = 4;
const CANDIDATES_PER_ENTRY = 20;

export async function matchList(
  ctx: PublicContext,
  {
    storeId,
    branchId,
    text,
    preferredProductIds = [],
    excludeAllergens,
  }: Input<typeof shoppingListApi.match>,
): Promise<Output<typeof shoppingListApi.match>> {
  const entries = parseList(text);
  await checkListSize(ctx, entries.flatMap(splitConjunction).length);
  const branch = chooseBranch(await loadStoreBranches(ctx.db, storeId), branchId);
  const index = await loadSearchIndex(ctx, storeId);
  const results = await searchEntries(index, entries, new Set(preferredProductIds));

  const products = await filterProducts(ctx.db, {
    storeId,
    branchId: branch.id,
    active: true,
    excludeAllergens,
    productIds: results.flatMap((result) => result.productIds),
  });
  const productsById = new Map(products.map((product) => [product.id, product]));
  return {
    items: results.map(({ entry, productIds }) => {
      const candidates = productIds.flatMap((productId) => productsById.get(productId) ?? []);
      const expandedEntry = { ...entry, queryVariants: index.expandQuery(entry.query) };
      return { text: entry.text, options: rankOptions(expandedEntry, candidates, preferredProductIds) };
    }),
  };
}

async function checkListSize(ctx: PublicContext, entryCount: number): Promise<void> {
  if (entryCount > MAX_LIST_ENTRIES) {
    const message = `This list has ${entryCount} items. Paste up to ${MAX_LIST_ENTRIES} at a time.`;
    throw new Refusal('invalid_input', message, 'text');
  }
  if (entryCount >= MIN_LIMITED_ENTRY_COUNT) await spendTry(ctx, LONG_LISTS, ctx.clientAddress);
}

/** Keeps each entry's most relevant products, and the preferred ones at any rank. */
async function searchEntries(
  index: SearchIndex,
  entries: ListEntry[],
  preferredIds: Set<string>,
): Promise<SearchResult[]> {
  const results: SearchResult[] = [];
  for (const wholeEntry of entries) {
    const parts = index.search(wholeEntry.query).length > 0 ? [wholeEntry] : splitConjunction(wholeEntry);
    for (const entry of parts) {
      const productIds = index
        .search(entry.query)
        .filter((productId, rank) => rank < CANDIDATES_PER_ENTRY || preferredIds.has(productId));
      results.push({ entry, productIds });
    }
    // Searching is synchronous, so a long list yields to other requests.
    await setImmediate();
  }
  return results;
}
