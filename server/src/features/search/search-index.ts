import { uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { listQueryVariants, normalizeSynonyms } from './apply-synonyms';
import { findHeadToken, type IndexedCategory, type SearchDocument, type Term } from './document';
import { type Match, matchDocuments } from './match-documents';
import { compareByScore, rankMatches } from './rank-matches';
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
const MAX_CACHED_IDS = 500_000;

/** One store's inverted index. It holds text only: prices, stock and filters are read from the database. */
export class SearchIndex {
  readonly #vocabulary = new Vocabulary();
  readonly #documents = new Map<string, SearchDocument>();
  readonly #categories = new Map<string, IndexedCategory>();
  readonly #staleTerms = new Set<Term>();
  readonly #results = new LRUCache<string, string[]>({
    maxSize: MAX_CACHED_IDS,
    sizeCalculation: (productIds, query) => productIds.length + query.length + 20,
  });
  #synonyms: string[][] = [];
  #orderCounts = new Map<string, number>();

  get size(): number {
    return this.#documents.size;
  }

  setProduct({ id, name, sku, brand, barcodes, categoryName }: IndexableProduct): void {
    this.removeProduct(id);
    const headToken = findHeadToken(name);
    const document: SearchDocument = {
      productId: id,
      sku: sku.toLowerCase(),
      nameTerms: this.#getTerms(name),
      head: headToken === undefined ? undefined : this.#vocabulary.getOrCreateTerm(headToken),
      attributeTerms: this.#getTerms([brand, sku, ...barcodes].join(' ')),
      category: this.#getOrCreateCategory(categoryName ?? ''),
      orderCount: this.#orderCounts.get(id) ?? 0,
    };
    this.#documents.set(id, document);
    for (const term of listTerms(document)) {
      // Most terms are one product's code, and `push` would reserve space for 16 more documents.
      if (term.documents.length === 0) term.documents = [document];
      else term.documents.push(document);
    }
    this.#updateStatistics(document, 1);
  }

  removeProduct(productId: string): void {
    const document = this.#documents.get(productId);
    if (!document) return;
    this.#documents.delete(productId);
    for (const term of listTerms(document)) this.#staleTerms.add(term);
    this.#updateStatistics(document, -1);
  }

  setSynonyms(groups: string[][]): void {
    this.#synonyms = normalizeSynonyms(groups);
    this.#results.clear();
  }

  /** `orderCounts` maps a product id to the number of recent orders that contain it. */
  setOrderCounts(orderCounts: Map<string, number>): void {
    this.#orderCounts = orderCounts;
    for (const [id, document] of this.#documents) document.orderCount = orderCounts.get(id) ?? 0;
    this.#results.clear();
  }

  /** The tokens of `query`, followed by those of each rewrite with a synonym. */
  expandQuery(query: string): string[][] {
    return listQueryVariants(tokenize(query).slice(0, MAX_QUERY_TOKENS), this.#synonyms);
  }

  /** The ids of all matching products, most relevant first. */
  search(query: string): string[] {
    const lowerCaseQuery = query.toLowerCase();
    const cached = this.#results.get(lowerCaseQuery);
    if (cached) return cached;

    this.#purgeRemovedDocuments();
    const documents = this.#rankDocuments(query);
    const skuIndex = documents.findIndex((document) => document.sku === lowerCaseQuery);
    if (skuIndex > 0) documents.unshift(...documents.splice(skuIndex, 1));
    const productIds = documents.map((document) => document.productId);
    this.#results.set(lowerCaseQuery, productIds);
    return productIds;
  }

  #rankDocuments(query: string): SearchDocument[] {
    const [matches = [], ...synonymMatches] = this.expandQuery(query).map((tokens) =>
      this.#matchTokens(tokens),
    );
    const documents = matches
      .concat(...synonymMatches)
      .sort(compareByScore)
      .map((match) => match.document);
    return synonymMatches.length > 0 ? uniq(documents) : documents;
  }

  #matchTokens(tokens: string[], options = { forceCorrections: false }): Match[] {
    const expansions = tokens.map((token) => this.#vocabulary.expandToken(token, options));
    const matches = matchDocuments(expansions);
    if (matches.length === 0 && !options.forceCorrections)
      return this.#matchTokens(tokens, { forceCorrections: true });
    rankMatches(matches, expansions);
    return matches;
  }

  /** Deferred until a search, so that a bulk change scans each term's documents once. */
  #purgeRemovedDocuments(): void {
    for (const term of this.#staleTerms) {
      term.documents = term.documents.filter(
        (document) => this.#documents.get(document.productId) === document,
      );
    }
    this.#staleTerms.clear();
  }

  #getTerms(text: string): Term[] {
    return tokenize(text).map((token) => this.#vocabulary.getOrCreateTerm(token));
  }

  #getOrCreateCategory(name: string): IndexedCategory {
    const category = this.#categories.get(name) ?? {
      terms: this.#getTerms(name),
      documentCount: 0,
      nameTermCount: 0,
    };
    this.#categories.set(name, category);
    return category;
  }

  #updateStatistics({ head, category, nameTerms }: SearchDocument, delta: 1 | -1): void {
    if (head) head.headCount += delta;
    category.documentCount += delta;
    category.nameTermCount += delta * nameTerms.length;
    if (this.#results.size > 0) this.#results.clear();
  }
}

function listTerms({ nameTerms, attributeTerms, category }: SearchDocument): Set<Term> {
  return new Set([...nameTerms, ...attributeTerms, ...category.terms]);
}
