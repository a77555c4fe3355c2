import { addQuantities, type Quantity } from '@grocer/core/quantity';
import type { MoveReason } from '@grocer/core/stock/move-reasons';
import { MEMBERS } from '@grocer/core/team/roles';
import { sql } from 'drizzle-orm';
import { createOpaquePlaceholder, preparedTuples, toArrayLiteral } from '../../db/prepared';
import { products } from '../../db/tables/catalog';
import { stockLevels, stockMoves } from '../../db/tables/stock';
import type { Tx } from '../../db/transact';
import { publish } from '../../live/publish';

export interface BranchKey {
  storeId: string;
  branchId: string;
}

export interface Movement extends BranchKey {
  /** The change to each product, by its id. */
  deltas: ReadonlyMap<string, Quantity>;
  reason: MoveReason;
  note?: string;
  orderId?: string;
  userId: string | null;
  at: Date;
  /** For products created in this transaction, whose stock no client has yet. */
  skipLiveEvents?: true;
}

const { placeholder } = sql;

type MoveTuple = [productId: string, delta: string, stockAfter: string, version: number];

const applyMovement = preparedTuples<MoveTuple>((db) => {
  const changes = sql`unnest(${placeholder('productIds')}::uuid[], ${placeholder('deltas')}::numeric[])
    as change (product_id, delta)`;
  const levels = db.$with('levels').as(
    db
      .insert(stockLevels)
      .select(
        sql`select ${placeholder('storeId')}::uuid, ${placeholder('branchId')}::uuid, product_id, delta, 1
          from ${changes} order by product_id`,
      )
      .onConflictDoUpdate({
        target: [stockLevels.storeId, stockLevels.branchId, stockLevels.productId],
        set: { stock: sql`${stockLevels.stock} + excluded.stock`, version: sql`${stockLevels.version} + 1` },
      })
      .returning(),
  );
  const wasteCost = sql`case when ${createOpaquePlaceholder('reason', 'text')} = 'waste' then (
    select round(-delta * cost) from ${products} product
    where (product.store_id, product.id) = (levels.store_id, levels.product_id)) end`;
  return db
    .with(levels)
    .insert(stockMoves)
    .select(
      sql`select store_id, branch_id, product_id, version, delta, stock, ${placeholder('reason')},
          ${placeholder('note')}, ${placeholder('orderId')}::uuid, ${placeholder('userId')}::uuid,
          ${placeholder('at')}::timestamptz, ${wasteCost}
        from levels join ${changes} using (product_id)`,
    )
    .returning({
      id: stockMoves.productId,
      delta: stockMoves.delta,
      stock: stockMoves.stockAfter,
      stockVersion: stockMoves.version,
    });
});

/**
 * The only way that stock changes. Locks the levels in id order, records each movement, and gives the
 * new stock by product. That may be below zero: a caller that forbids it refuses, and so rolls back.
 */
export async function moveStock(tx: Tx, movement: Movement): Promise<Map<string, Quantity>> {
  const { storeId, branchId, deltas, note = '', orderId = null } = movement;
  const rows = await applyMovement(tx, {
    ...movement,
    note,
    orderId,
    productIds: toArrayLiteral(deltas.keys()),
    deltas: toArrayLiteral(deltas.values()),
  });
  const moves = rows.map(([id, delta, stock, stockVersion]) => ({
    id,
    delta: Number(delta),
    stock: Number(stock),
    stockVersion,
  }));

  if (!movement.skipLiveEvents) {
    publish(
      tx,
      { storeId, roles: MEMBERS },
      moves.map(({ id, delta, stock, stockVersion }) => ({
        table: 'products',
        eventType: 'UPDATE',
        new: { id, branchId, stock, stockVersion },
        old: { id, branchId, stock: addQuantities(stock, -delta), stockVersion: stockVersion - 1 },
      })),
    );
  }
  return new Map(moves.map(({ id, stock }) => [id, stock]));
}
