import type { GoodsOutcome } from '@grocer/core/doorstep/api';
import { type DemandLine, negateQuantities, stockDemand } from '@grocer/core/stock/demand';
import type { Actor } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { moveOrderStock } from '../orders/move-order-stock';

export interface ReturnedLine extends DemandLine {
  outcome: GoodsOutcome;
}

/** Reverses the sale of every line, then writes off the wasted ones, so that waste is reported at cost. */
export async function returnGoods(
  tx: Tx,
  actor: Actor,
  order: OrderRow,
  { lines, note }: { lines: ReturnedLine[]; note: string },
): Promise<void> {
  const wastedStock = stockDemand(lines.filter(({ outcome }) => outcome === 'wasted'));
  await moveOrderStock(tx, actor, order, { deltas: stockDemand(lines), reason: 'cancel', note });
  await moveOrderStock(tx, actor, order, { deltas: negateQuantities(wastedStock), reason: 'waste', note });
}
