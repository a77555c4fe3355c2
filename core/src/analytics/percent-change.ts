/** The change from `previous` to `current` as a whole percentage, or null if `previous` is 0. */
export function getPercentChange(current: number, previous: number): number | null {
  return previous === 0 ? null : Math.round((100 * (current - previous)) / Math.abs(previous));
}
