import type { TermId, TermTable } from './term-table';

const FILTER_SIZE = 1024;

/** The terms that one query token may mean, each with its score penalty. An exact match has none. */
export class Expansion {
  readonly #termTable: TermTable;
  readonly #penalties = new Map<TermId, number>();
  /** A Bloom filter. Most lookups miss, and it rejects them several times faster than the map does. */
  readonly #filter = new Uint8Array(FILTER_SIZE);
  #occurrenceCount = 0;

  constructor(termTable: TermTable) {
    this.#termTable = termTable;
  }

  get terms(): Iterable<TermId> {
    return this.#penalties.keys();
  }

  /** The sum of its terms' document counts. */
  get occurrenceCount(): number {
    return this.#occurrenceCount;
  }

  /** Keeps a term's lowest `penalty`, and ignores a term that no document has. */
  addTerm(term: TermId, penalty: number): void {
    const documentCount = this.#termTable.getDocumentCount(term);
    if (documentCount === 0) return;
    const previousPenalty = this.getPenalty(term);
    if (previousPenalty === undefined) this.#occurrenceCount += documentCount;
    this.#penalties.set(term, Math.min(penalty, previousPenalty ?? penalty));
    this.#filter[term % FILTER_SIZE] = 1;
  }

  /** Undefined if `term` is not in the expansion. */
  getPenalty(term: TermId): number | undefined {
    return this.#filter[term % FILTER_SIZE] ? this.#penalties.get(term) : undefined;
  }
}
