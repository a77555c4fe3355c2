import { crc32 } from 'node:zlib';
import { Int32List } from './int32-list';
import { ProductIdList } from './product-id-list';
import type { DocumentId, TermId, TermTable } from './term-table';

export type CategoryId = number;

interface IndexedCategory {
  terms: TermId[];
  documentCount: number;
  /** The sum of the name lengths of its documents, in terms. */
  nameTermCount: number;
}

interface NewDocument {
  productId: string;
  sku: string;
  nameTerms: TermId[];
  /** The noun that the name describes: "chocolate" in "Milk chocolate", "milk" in "Chocolate milk". */
  head: TermId | undefined;
  /** From the brand, the SKU and the barcodes. */
  attributeTerms: TermId[];
  categoryId: CategoryId;
}

/** The offset of each field in a record. `terms` is last, because its length varies. */
const FIELDS = {
  productIndex: 0,
  skuHash: 1,
  orderCount: 2,
  categoryId: 3,
  head: 4,
  nameLength: 5,
  termCount: 6,
  state: 7,
  terms: 8,
} as const;
/** A document is `visited` only during `findDocuments`. */
const STATES = { current: 0, visited: 1, removed: 2 } as const;
const NO_HEAD = -1;

/**
 * The indexed products. Ranking reads thousands of them for one query and is limited by CPU cache misses, so
 * each is one contiguous record of integers. A removed document keeps its record until the index is rebuilt.
 */
export class DocumentTable {
  readonly termTable: TermTable;
  readonly #records = new Int32List();
  readonly #productIds = new ProductIdList();
  /** Each product's latest document, in the order of `#productIds`. */
  readonly #latestDocuments = new Int32List();
  readonly #categories: IndexedCategory[] = [];
  #recordCount = 0;
  #removedCount = 0;

  constructor(termTable: TermTable) {
    this.termTable = termTable;
  }

  get recordCount(): number {
    return this.#recordCount;
  }

  get removedCount(): number {
    return this.#removedCount;
  }

  createCategory(terms: TermId[]): CategoryId {
    return this.#categories.push({ terms, documentCount: 0, nameTermCount: 0 }) - 1;
  }

  getCategory(categoryId: CategoryId): IndexedCategory {
    const category = this.#categories[categoryId];
    if (!category) throw new RangeError(`Unknown categoryId ${categoryId}`);
    return category;
  }

  /** Replaces the product's previous document, and keeps its order count. */
  setDocument({ productId, sku, nameTerms, head, attributeTerms, categoryId }: NewDocument): void {
    const previous = this.#findLatestDocument(productId);
    if (previous !== undefined) this.#markRemoved(previous);
    const productIndex =
      previous === undefined ? this.#appendProduct(productId) : this.#getProductIndex(previous);

    const terms = [...nameTerms, ...attributeTerms, ...this.getCategory(categoryId).terms];
    const records = this.#records;
    const document = records.extend(FIELDS.terms + terms.length);
    records.set(document + FIELDS.productIndex, productIndex);
    records.set(document + FIELDS.skuHash, hashSku(sku));
    records.set(document + FIELDS.orderCount, previous === undefined ? 0 : this.getOrderCount(previous));
    records.set(document + FIELDS.categoryId, categoryId);
    records.set(document + FIELDS.head, head ?? NO_HEAD);
    records.set(document + FIELDS.nameLength, nameTerms.length);
    records.set(document + FIELDS.termCount, terms.length);
    terms.forEach((term, position) => records.set(document + FIELDS.terms + position, term));
    this.#latestDocuments.set(productIndex, document);
    this.#recordCount++;

    const distinctTerms = this.#listDistinctTerms(document);
    for (const term of distinctTerms) this.termTable.addPosting(term, document);
    this.#updateStatistics(document, distinctTerms, 1);
  }

  removeDocument(productId: string): void {
    const document = this.#findLatestDocument(productId);
    if (document !== undefined) this.#markRemoved(document);
  }

  /** `orderCounts` maps a product id to the number of recent orders that contain it. */
  setOrderCounts(orderCounts: Map<string, number>): void {
    for (let productIndex = 0; productIndex < this.#productIds.length; productIndex++) {
      this.#records.set(this.#latestDocuments.get(productIndex) + FIELDS.orderCount, 0);
    }
    for (const [productId, orderCount] of orderCounts) {
      const document = this.#findLatestDocument(productId);
      if (document !== undefined) this.#records.set(document + FIELDS.orderCount, orderCount);
    }
  }

  /** The documents that contain any of `terms`, each listed once. */
  findDocuments(terms: Iterable<TermId>): DocumentId[] {
    const documents: DocumentId[] = [];
    for (const term of terms) {
      for (const document of this.termTable.getPostings(term)) {
        if (this.#records.get(document + FIELDS.state) !== STATES.current) continue;
        this.#records.set(document + FIELDS.state, STATES.visited);
        documents.push(document);
      }
    }
    for (const document of documents) this.#records.set(document + FIELDS.state, STATES.current);
    return documents;
  }

  getSkuHash(document: DocumentId): number {
    return this.#records.get(document + FIELDS.skuHash);
  }

  getProductId(document: DocumentId): string {
    return this.#productIds.getId(this.#getProductIndex(document));
  }

  getOrderCount(document: DocumentId): number {
    return this.#records.get(document + FIELDS.orderCount);
  }

  getCategoryId(document: DocumentId): CategoryId {
    return this.#records.get(document + FIELDS.categoryId);
  }

  getHead(document: DocumentId): TermId | undefined {
    const head = this.#records.get(document + FIELDS.head);
    return head === NO_HEAD ? undefined : head;
  }

  /** In terms. */
  getNameLength(document: DocumentId): number {
    return this.#records.get(document + FIELDS.nameLength);
  }

  getTermCount(document: DocumentId): number {
    return this.#records.get(document + FIELDS.termCount);
  }

  /** A document's terms are those of its name, then of its attributes, then of its category. */
  getTerm(document: DocumentId, position: number): TermId {
    return this.#records.get(document + FIELDS.terms + position);
  }

  #getProductIndex(document: DocumentId): number {
    return this.#records.get(document + FIELDS.productIndex);
  }

  /** Returns the product's index. */
  #appendProduct(productId: string): number {
    this.#productIds.appendId(productId);
    return this.#latestDocuments.extend(1);
  }

  #findLatestDocument(productId: string): DocumentId | undefined {
    const productIndex = this.#productIds.findIndex(productId);
    return productIndex === undefined ? undefined : this.#latestDocuments.get(productIndex);
  }

  #markRemoved(document: DocumentId): void {
    if (this.#records.get(document + FIELDS.state) === STATES.removed) return;
    this.#records.set(document + FIELDS.state, STATES.removed);
    this.#removedCount++;
    this.#updateStatistics(document, this.#listDistinctTerms(document), -1);
  }

  #listDistinctTerms(document: DocumentId): TermId[] {
    const terms: TermId[] = [];
    for (let position = 0; position < this.getTermCount(document); position++) {
      const term = this.getTerm(document, position);
      if (!terms.includes(term)) terms.push(term);
    }
    return terms;
  }

  #updateStatistics(document: DocumentId, distinctTerms: TermId[], delta: 1 | -1): void {
    for (const term of distinctTerms) this.termTable.changeDocumentCount(term, delta);
    const head = this.getHead(document);
    if (head !== undefined) this.termTable.changeHeadCount(head, delta);
    const category = this.getCategory(this.getCategoryId(document));
    category.documentCount += delta;
    category.nameTermCount += delta * this.getNameLength(document);
  }
}

/** A tenth of the string's size. A collision only moves another of a query's matches to the top. */
export function hashSku(sku: string): number {
  return crc32(sku.toLowerCase()) | 0;
}
