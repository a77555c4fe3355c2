import { moneyFormatter } from '@grocer/core/money';
import type { DescriptionContext } from '@grocer/core/rules/describe-rule';
import { listReferences } from '@grocer/core/rules/references';
import type { RuleFields } from '@grocer/core/rules/rule';
import { formatTimeOfDay } from '@grocer/core/stores/format-time';
import { and, eq, inArray } from 'drizzle-orm';
import { checkIdsExist } from '../../db/check-ids-exist';
import type { Db } from '../../db/connect';
import { categories, products } from '../../db/tables/catalog';
import { zones } from '../../db/tables/delivery';
import { paymentMethods } from '../../db/tables/payment-methods';
import { branches, type StoreRow } from '../../db/tables/stores';

const REFERENCED_TABLES = [
  { type: 'branch', table: branches, name: branches.name },
  { type: 'zone', table: zones, name: zones.name },
  { type: 'payment method', table: paymentMethods, name: paymentMethods.label },
  { type: 'product', table: products, name: products.name },
  { type: 'category', table: categories, name: categories.name },
] as const;

export async function checkReferences(db: Db, storeId: string, rule: RuleFields): Promise<void> {
  const references = listReferences([rule]);
  for (const { type, table } of REFERENCED_TABLES) {
    await checkIdsExist(db, table, { storeId, ids: references[type] }, type);
  }
}

export async function loadDescriptionContext(
  db: Db,
  store: StoreRow,
  rules: RuleFields[],
): Promise<DescriptionContext> {
  const references = listReferences(rules);
  const namesById = new Map<string, string>();
  for (const { type, table, name } of REFERENCED_TABLES) {
    const rows = await db
      .select({ id: table.id, name })
      .from(table)
      .where(and(eq(table.storeId, store.id), inArray(table.id, references[type])));
    for (const row of rows) namesById.set(row.id, row.name);
  }
  return {
    namesById,
    formatMoney: moneyFormatter(store.currency, 'en'),
    formatTimeOfDay: (time) => formatTimeOfDay(time, store.units),
  };
}
