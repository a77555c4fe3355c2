import { api } from '@grocer/core/api';
import { after, DAY } from '@grocer/core/clock';
import { parse } from 'csv-parse/sync';

/** Returns the accountant's export for the days around `now`, with each row keyed by column name. */
export async function exportAccountRows({ owner }, now: Date) {
  const [from, to] = [-DAY, DAY].map((offset) => after(now, offset).toISOString().slice(0, 10));
  const response = await owner.send(api.billing.exportAccounts, { from, to });
  return parse<Record<string, string>>(await response.text(), { bom: true, columns: true });
}
