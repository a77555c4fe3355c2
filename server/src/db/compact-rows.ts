/**
 * Copies `rows` for a cache, so that they take a fraction of the memory. V8 stores Drizzle's wide rows as
 * hash tables, and the driver allocates each repeated string and each empty array again.
 */
export function compactRows<Row extends Record<string, unknown>>(rows: Row[]): Row[] {
  const sharedValues = new Map<unknown, unknown>();
  const emptyArray: never[] = [];

  function shareValue(value: unknown): unknown {
    if (Array.isArray(value) && value.length === 0) return emptyArray;
    if (!sharedValues.has(value)) sharedValues.set(value, value);
    return sharedValues.get(value);
  }

  return rows.map((row) => {
    const copy: Record<string, unknown> = { ...row };
    for (const key in copy) copy[key] = shareValue(copy[key]);
    return copy as Row;
  });
}
