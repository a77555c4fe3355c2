const GROWTH_FACTOR = 1.5;

/** A growable `Int32Array`: half the size of a `number[]`, and never scanned by the garbage collector. */
export class Int32List {
  #values = new Int32Array(0);
  #length = 0;

  /** Appends `count` zeros, and returns the index of the first. */
  extend(count: number): number {
    const startIndex = this.#length;
    this.#length += count;
    if (this.#length > this.#values.length) {
      const values = new Int32Array(Math.ceil(this.#length * GROWTH_FACTOR));
      values.set(this.#values);
      this.#values = values;
    }
    return startIndex;
  }

  get(index: number): number {
    return this.#values[index] ?? 0;
  }

  /** `index` must be in a range that `extend` has appended. */
  set(index: number, value: number): void {
    this.#values[index] = value;
  }

  increment(index: number, delta: number): void {
    this.set(index, this.get(index) + delta);
  }
}
