import { plural } from '@grocer/core/words';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import { PAGE_LIMIT } from '../../../db/paging';
import { type PriceChangeRow, priceChanges } from '../../../db/tables/audit';
import { users } from '../../../db/tables/auth';
import { products } from '../../../db/tables/catalog';
import { type AuditRecord, type AuditScope, type AuditSource, buildKey, matchScope } from '../audit-source';

const SOURCE_SUFFIXES: Record<PriceChangeRow['source'], string> = {
  edit: '',
  bulk: ' in a bulk edit',
  import: ' by importing a file',
};

export const priceSource: AuditSource = { categories: ['prices'], supportsProductFilter: true, listRecords };

async function listRecords(scope: AuditScope): Promise<AuditRecord[]> {
  const { db, store, filters, formatMoney } = scope;
  const batchColumns = [
    priceChanges.userId,
    priceChanges.source,
    ...(filters.at ? [priceChanges.productId] : []),
  ];
  const key = buildKey('price', batchColumns);
  // The `min` values are used only for a batch of one product.
  const batches = db
    .select({
      at: priceChanges.at,
      key: key.as('key'),
      userId: priceChanges.userId,
      source: priceChanges.source,
      productCount: count().as('product_count'),
      productId: sql<string>`min(${priceChanges.productId}::text)::uuid`.as('product_id'),
      oldPrice: sql`min(${priceChanges.oldPrice})`.mapWith(Number).as('old_price'),
      newPrice: sql`min(${priceChanges.newPrice})`.mapWith(Number).as('new_price'),
    })
    .from(priceChanges)
    .where(
      and(
        matchScope(scope, priceChanges, key),
        filters.productId ? eq(priceChanges.productId, filters.productId) : undefined,
      ),
    )
    .groupBy(priceChanges.at, ...batchColumns)
    .orderBy(desc(priceChanges.at), desc(key))
    .limit(PAGE_LIMIT)
    .as('batches');
  const rows = await db
    .select({
      batch: { at: batches.at, key: batches.key, userId: batches.userId, productCount: batches.productCount },
      source: batches.source,
      oldPrice: batches.oldPrice,
      newPrice: batches.newPrice,
      userName: users.name,
      product: { id: products.id, name: products.name },
    })
    .from(batches)
    .innerJoin(users, eq(users.id, batches.userId))
    .innerJoin(products, and(eq(products.storeId, store.id), eq(products.id, batches.productId)));

  return rows.map(({ batch, source, oldPrice, newPrice, userName, product }) => {
    const isSingle = batch.productCount === 1;
    const change = isSingle
      ? `the price of ${product.name} from ${formatMoney(oldPrice)} to ${formatMoney(newPrice)}`
      : plural(batch.productCount, 'price');
    return {
      ...batch,
      category: 'prices',
      userName,
      action: `changed ${change}${SOURCE_SUFFIXES[source]}.`,
      productId: isSingle ? product.id : null,
    };
  });
}
