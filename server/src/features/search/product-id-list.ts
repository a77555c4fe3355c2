import { sortedIndexOf } from 'es-toolkit/compat';

/**
 * Numbers product ids in order of insertion. A catalog is loaded in id order, so most ids are found by
 * binary search, and need no entry in a map, which is slow to fill and nearly as large as the ids.
 */
export class ProductIdList {
  readonly #sortedIds: string[] = [];
  /** Starts with the first id that arrived out of order. */
  readonly #unsortedIds: string[] = [];
  readonly #indexesByUnsortedId = new Map<string, number>();

  get length(): number {
    return this.#sortedIds.length + this.#unsortedIds.length;
  }

  /** `productId` must not be in the list. */
  appendId(productId: string): void {
    if (this.#unsortedIds.length === 0 && this.#isAfterSortedIds(productId)) {
      this.#sortedIds.push(productId);
    } else {
      this.#indexesByUnsortedId.set(productId, this.length);
      this.#unsortedIds.push(productId);
    }
  }

  findIndex(productId: string): number | undefined {
    const index = this.#isAfterSortedIds(productId) ? -1 : sortedIndexOf(this.#sortedIds, productId);
    return index === -1 ? this.#indexesByUnsortedId.get(productId) : index;
  }

  getId(index: number): string {
    const productId = this.#sortedIds[index] ?? this.#unsortedIds[index - this.#sortedIds.length];
    if (productId === undefined) throw new RangeError(`Expected an index below ${this.length}, got ${index}`);
    return productId;
  }

  #isAfterSortedIds(productId: string): boolean {
    return productId > (this.#sortedIds.at(-1) ?? '');
  }
}
