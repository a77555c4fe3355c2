/**
 * Reads a number as a person types it, with a comma or a point, and scales it to a whole number:
 * "1,29" at two places is 129. Gives NaN for anything else, more decimals than `places` included.
 */
export function parseScaled(typed: string, places: number): number {
  const [, sign, whole = '', fraction = ''] = /^([+-]?)(\d*)(?:[.,](\d*))?$/.exec(typed.trim()) ?? [];
  if (whole + fraction === '' || fraction.length > places) return NaN;
  return Number(`${sign}${whole}${fraction.padEnd(places, '0')}`);
}

/** `value × numerator ÷ denominator` for whole numbers of zero or more, exact and rounded half-up. */
export function scaleHalfUp(value: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(value) * BigInt(numerator) + divisor) / (2n * divisor));
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Splits the integer `total` among `items` in proportion to their weights. The shares add up to `total` exactly. */
export function allocateProportionally<Item>(
  total: number,
  items: readonly Item[],
  getWeight: (item: Item) => number,
): [item: Item, share: number][] {
  let remainingTotal = total;
  let remainingWeight = sum(items.map(getWeight));
  return items.map((item) => {
    const weight = getWeight(item);
    const share = weight === 0 ? 0 : scaleHalfUp(remainingTotal, weight, remainingWeight);
    remainingTotal -= share;
    remainingWeight -= weight;
    return [item, share];
  });
}
