// Shared, because `toLocaleString` can build a new formatter on every call.
const numberFormat = new Intl.NumberFormat('en');

/** "1,250" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 item", "3 items". */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** "Milk", "Milk or Eggs", "Milk, Eggs or Bread". */
export function joinNames(names: readonly string[], conjunction: 'and' | 'or'): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(` ${conjunction} `);
}
