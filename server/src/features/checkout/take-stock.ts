import { addQuantities } from '@grocer/core/quantity';
import { Refusal } from '@grocer/core/refusal';
import { stockDemand } from '@grocer/core/stock/demand';
import { describeShortage, findShortages } from '@grocer/core/stock/shortages';
import type { Actor } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { moveOrderStock } from '../orders/move-order-stock';
import type { FrozenLine } from './freeze-lines';

/** Decrements before it checks, so that one statement takes all the locks. A refusal rolls it back. */
export async function takeStock(tx: Tx, actor: Actor, order: OrderRow, lines: FrozenLine[]): Promise<void> {
  const demand = stockDemand(lines);
  const remaining = await moveOrderStock(tx, actor, order, {
    deltas: new Map([...demand].map(([productId, qty]) => [productId, -qty])),
    reason: 'sale',
  });
  if ([...remaining.values()].every((stock) => stock >= 0)) return;

  const before = new Map(
    [...remaining].map(([id, stock]) => [id, addQuantities(stock, demand.get(id) ?? 0)]),
  );
  const sentences = findShortages(lines, before).map(
    (short) => `${describeShortage(short)} of ${short.line.name}.`,
  );
  throw new Refusal('out_of_stock', sentences.join(' '), 'items');
}
