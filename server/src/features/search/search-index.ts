import { uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { listQueryVariants, normalizeSynonyms } from './apply-synonyms';
import { type CategoryId, DocumentTable, hashSku } from './document-table';
import { findHeadToken } from './head-token';
import { type Match, matchDocuments } from './match-documents';
import { rankMatches } from './rank-matches';
import { sortByScore } from './sort-by-score';
import { type TermId, TermTable } from './term-table';
import { tokenize } from './tokenize';
import { Vocabulary } from './vocabulary';

export interface IndexableProduct {
  id: string;
  name: string;
  sku: string;
  brand: string;
  barcodes: string[];
  categoryName: string | null;
}

const MAX_QUERY_TOKENS = 12;
/** The result cache is in proportion to the index, so a limit on `size` also limits it. */
const CACHED_IDS_PER_ENTRY = 4;
/** The memory of a cached result's key and bookkeeping, in product ids. */
const CACHED_RESULT_OVERHEAD = 20;

/** One store's inverted index. It holds text only: prices, stock and filters are read from the database. */
export class SearchIndex {
  readonly #termTable = new TermTable();
  readonly #vocabulary = new Vocabulary(this.#termTable);
  readonly #documents = new DocumentTable(this.#termTable);
  readonly #categoryIdsByName = new Map<string, CategoryId>();
  #synonyms: string[][] = [];
  #results: LRUCache<string, string[]> | undefined;

  /** The number of documents and terms in memory, including those of removed products. */
  get size(): number {
    return this.#documents.recordCount + this.#vocabulary.size;
  }

  /** Whether most documents are replaced or removed ones. Only a new index reclaims their memory. */
  get needsRebuild(): boolean {
    return this.#documents.removedCount > this.#documents.recordCount / 2;
  }

  setProduct({ id, name, sku, brand, barcodes, categoryName }: IndexableProduct): void {
    const headToken = findHeadToken(name);
    this.#documents.setDocument({
      productId: id,
      sku,
      nameTerms: this.#getTerms(name),
      head: headToken === undefined ? undefined : this.#vocabulary.getOrCreateTerm(headToken),
      attributeTerms: this.#getTerms([brand, sku, ...barcodes].join(' ')),
      categoryId: this.#getOrCreateCategory(categoryName ?? ''),
    });
    this.#results = undefined;
  }

  removeProduct(productId: string): void {
    this.#documents.removeDocument(productId);
    this.#results = undefined;
  }

  setSynonyms(groups: string[][]): void {
    this.#synonyms = normalizeSynonyms(groups);
    this.#results = undefined;
  }

  setOrderCounts(orderCounts: Map<string, number>): void {
    this.#documents.setOrderCounts(orderCounts);
    this.#results = undefined;
  }

  /** The tokens of `query`, followed by those of each rewrite with a synonym. */
  expandQuery(query: string): string[][] {
    return listQueryVariants(tokenize(query).slice(0, MAX_QUERY_TOKENS), this.#synonyms);
  }

  /** The ids of all matching products, most relevant first. */
  search(query: string): string[] {
    this.#results ??= new LRUCache({
      maxSize: CACHED_IDS_PER_ENTRY * (this.size + 1),
      sizeCalculation: (productIds, key) => productIds.length + key.length + CACHED_RESULT_OVERHEAD,
    });
    const lowerCaseQuery = query.toLowerCase();
    const cached = this.#results.get(lowerCaseQuery);
    if (cached) return cached;

    const productIds = this.#rankProducts(query);
    this.#results.set(lowerCaseQuery, productIds);
    return productIds;
  }

  #rankProducts(query: string): string[] {
    const [matches = [], ...synonymMatches] = this.expandQuery(query).map((tokens) =>
      this.#matchTokens(tokens),
    );
    const rankedMatches = sortByScore(matches.concat(...synonymMatches));
    const queryHash = hashSku(query);
    const skuIndex = rankedMatches.findIndex(({ skuHash }) => skuHash === queryHash);
    if (skuIndex > 0) rankedMatches.unshift(...rankedMatches.splice(skuIndex, 1));

    // `map` would read each string to check its type, at the cost of a CPU cache miss.
    const productIds: string[] = [];
    for (const { document } of rankedMatches) productIds.push(this.#documents.getProductId(document));
    return synonymMatches.length > 0 ? uniq(productIds) : productIds;
  }

  #matchTokens(tokens: string[], options = { forceCorrections: false }): Match[] {
    const expansions = uniq(tokens).map((token) => this.#vocabulary.expandToken(token, options));
    const matches = matchDocuments(this.#documents, expansions);
    if (matches.length === 0 && !options.forceCorrections)
      return this.#matchTokens(tokens, { forceCorrections: true });
    rankMatches(this.#documents, matches, expansions);
    return matches;
  }

  #getTerms(text: string): TermId[] {
    return tokenize(text).map((token) => this.#vocabulary.getOrCreateTerm(token));
  }

  #getOrCreateCategory(name: string): CategoryId {
    const categoryId =
      this.#categoryIdsByName.get(name) ?? this.#documents.createCategory(this.#getTerms(name));
    this.#categoryIdsByName.set(name, categoryId);
    return categoryId;
  }
}
