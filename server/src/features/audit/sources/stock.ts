import { formatQuantity, type Quantity } from '@grocer/core/quantity';
import { MOVE_REASON_LABELS } from '@grocer/core/stock/move-reasons';
import { plural } from '@grocer/core/words';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import { PAGE_LIMIT } from '../../../db/paging';
import { users } from '../../../db/tables/auth';
import { products, productTypes } from '../../../db/tables/catalog';
import { isManualMove, stockMoves } from '../../../db/tables/stock';
import { branches } from '../../../db/tables/stores';
import { type AuditRecord, type AuditScope, type AuditSource, buildKey, matchScope } from '../audit-source';

export const stockSource: AuditSource = { categories: ['stock'], supportsProductFilter: true, listRecords };

async function listRecords(scope: AuditScope): Promise<AuditRecord[]> {
  const { db, store, filters } = scope;
  const moveColumns = filters.at ? [stockMoves.productId, stockMoves.version] : [];
  const batchColumns = [stockMoves.userId, stockMoves.branchId, stockMoves.reason, ...moveColumns];
  const key = buildKey('stock', batchColumns);
  // `productId` and `delta` are used only for a batch of one product.
  const batches = db
    .select({
      at: stockMoves.at,
      key: key.as('key'),
      userId: stockMoves.userId,
      branchId: stockMoves.branchId,
      reason: stockMoves.reason,
      note: sql<string>`min(${stockMoves.note})`.as('batch_note'),
      productCount: count().as('product_count'),
      productId: sql<string>`min(${stockMoves.productId}::text)::uuid`.as('product_id'),
      delta: sql`min(${stockMoves.delta})`.mapWith(Number).as('delta'),
    })
    .from(stockMoves)
    .where(
      and(
        isManualMove(stockMoves),
        matchScope(scope, stockMoves, key),
        filters.productId ? eq(stockMoves.productId, filters.productId) : undefined,
      ),
    )
    .groupBy(stockMoves.at, ...batchColumns)
    .orderBy(desc(stockMoves.at), desc(key))
    .limit(PAGE_LIMIT)
    .as('batches');
  const rows = await db
    .select({
      batch: { at: batches.at, key: batches.key, productCount: batches.productCount },
      reason: batches.reason,
      note: batches.note,
      delta: batches.delta,
      userId: users.id,
      userName: users.name,
      branchName: branches.name,
      product: {
        id: products.id,
        name: products.name,
        unit: products.unit,
        sellByWeight: productTypes.sellByWeight,
      },
    })
    .from(batches)
    .innerJoin(users, eq(users.id, batches.userId))
    .innerJoin(branches, and(eq(branches.storeId, store.id), eq(branches.id, batches.branchId)))
    .innerJoin(products, and(eq(products.storeId, store.id), eq(products.id, batches.productId)))
    .innerJoin(productTypes, and(eq(productTypes.storeId, store.id), eq(productTypes.id, products.typeId)));

  return rows.map(({ batch, reason, note, delta, userId, userName, branchName, product }) => {
    const isSingle = batch.productCount === 1;
    return {
      ...batch,
      category: 'stock',
      userId,
      userName,
      action: isSingle
        ? describeMove(product, delta)
        : `updated the stock of ${plural(batch.productCount, 'product')}.`,
      note: [`${MOVE_REASON_LABELS[reason]} at ${branchName}`, note].filter(Boolean).join(': '),
      productId: isSingle ? product.id : null,
    };
  });
}

function describeMove(
  product: { name: string; unit: string; sellByWeight: boolean },
  delta: Quantity,
): string {
  if (delta === 0) return `confirmed the stock of ${product.name}.`;
  const verb = delta > 0 ? 'raised' : 'lowered';
  return `${verb} the stock of ${product.name} by ${formatQuantity(Math.abs(delta), product)}.`;
}
