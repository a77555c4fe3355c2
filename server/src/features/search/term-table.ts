import { Int32List } from './int32-list';

/** One distinct token of a catalog: a row number in its `TermTable`. */
export type TermId = number;
/** One version of a product's text: the offset of its record in its `DocumentTable`. */
export type DocumentId = number;

const FIELDS = { documentCount: 0, headCount: 1 } as const;
const FIELD_COUNT = 2;

/** Each term's documents and statistics. */
export class TermTable {
  /** Most terms are one product's code, so a single document is stored without an array. */
  readonly #postings: (DocumentId[] | DocumentId | undefined)[] = [];
  readonly #counts = new Int32List();

  createTerm(): TermId {
    this.#counts.extend(FIELD_COUNT);
    return this.#postings.push(undefined) - 1;
  }

  /** In order of insertion, including the documents that have since been removed. */
  getPostings(term: TermId): DocumentId[] {
    const postings = this.#postings[term] ?? [];
    return typeof postings === 'number' ? [postings] : postings;
  }

  addPosting(term: TermId, document: DocumentId): void {
    const postings = this.#postings[term];
    if (postings === undefined) this.#postings[term] = document;
    else if (typeof postings === 'number') this.#postings[term] = [postings, document];
    else postings.push(document);
  }

  /** Excludes removed documents. */
  getDocumentCount(term: TermId): number {
    return this.#counts.get(term * FIELD_COUNT + FIELDS.documentCount);
  }

  changeDocumentCount(term: TermId, delta: number): void {
    this.#counts.increment(term * FIELD_COUNT + FIELDS.documentCount, delta);
  }

  /** The number of documents that have `term` as their head. */
  getHeadCount(term: TermId): number {
    return this.#counts.get(term * FIELD_COUNT + FIELDS.headCount);
  }

  changeHeadCount(term: TermId, delta: number): void {
    this.#counts.increment(term * FIELD_COUNT + FIELDS.headCount, delta);
  }
}
