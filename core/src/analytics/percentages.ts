/** `part` as a whole percentage of `total`, or 0 if `total` is 0. */
export function getPercentage(part: number, total: number): number {
  return total === 0 ? 0 : Math.round((100 * part) / total);
}

/** The change from `previous` to `current` as a whole percentage, or null if `previous` is 0. */
export function getPercentChange(current: number, previous: number): number | null {
  return previous === 0 ? null : getPercentage(current - previous, previous);
}
