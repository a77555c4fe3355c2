import type { ShopProduct } from '@grocer/core/shop/shop-product';
import type { ListOption } from '@grocer/core/shopping-list/api';
import { getListQuantity } from '@grocer/core/shopping-list/list-quantity';
import type { ListEntry } from '@grocer/core/shopping-list/parse-entry';
import { partition, sortBy } from 'es-toolkit';
import pluralize from 'pluralize';
import { findHeadToken } from '../search/head-token';
import { isCode, tokenize } from '../search/tokenize';

const MAX_OPTIONS = 6;

interface ExpandedEntry extends ListEntry {
  /** The result of `SearchIndex.expandQuery` for `query`. */
  queryVariants: string[][];
}

/**
 * `candidates` are in order of relevance. Stock, preference and size reorder only those that share the head noun
 * of the first, so that a past purchase of milk chocolate never answers "milk".
 */
export function rankOptions(
  entry: ExpandedEntry,
  candidates: ShopProduct[],
  preferredProductIds: string[],
): ListOption[] {
  const [mostRelevant] = candidates;
  if (!mostRelevant) return [];

  const headNoun = getHeadNoun(mostRelevant);
  const options = candidates.map((product) => ({
    product,
    ...getListQuantity(entry, product),
    isPreferred: preferredProductIds.includes(product.id),
    isLiteralMatch: entry.queryVariants.some((queryTokens) => isLiteralMatch(queryTokens, product)),
  }));
  const [sameKind, otherKinds] = partition(options, ({ product }) => getHeadNoun(product) === headNoun);
  const ranked = sortBy(sameKind, [
    ({ product }) => Number(product.stock <= 0),
    ({ product, isPreferred }) => (isPreferred ? preferredProductIds.indexOf(product.id) : Infinity),
    ({ isApproximate }) => Number(isApproximate),
  ]);
  return [...ranked, ...otherKinds].slice(0, MAX_OPTIONS);
}

function getHeadNoun({ name }: ShopProduct): string {
  return pluralize.singular(findHeadToken(name) ?? '');
}

function isLiteralMatch(queryTokens: string[], { name, brand }: ShopProduct): boolean {
  // The search never corrects a SKU or a barcode.
  if (queryTokens.some(isCode)) return true;
  return (
    queryTokens.some((token) => containsToken(name, token)) &&
    queryTokens.every((token) => containsToken(`${brand} ${name}`, token))
  );
}

function containsToken(text: string, queryToken: string): boolean {
  return tokenize(text).some((token) => pluralize.singular(token).startsWith(pluralize.singular(queryToken)));
}
