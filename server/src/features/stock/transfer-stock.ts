import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import type { Quantity } from '@grocer/core/quantity';
import { Refusal } from '@grocer/core/refusal';
import type { stockApi, StockChange } from '@grocer/core/stock/api';
import { negateQuantities, sumByProduct } from '@grocer/core/stock/demand';
import { describeShortage } from '@grocer/core/stock/shortages';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { branchToChange } from '../stores/branches';
import { lockStockLevels } from './lock-stock-levels';
import { addLots, settleLots } from './lots';
import { moveStock } from './move-stock';
import { recordMovement } from './record-movement';
import { resolveStockLines, type StockLine } from './stock-lines';

export function transferStock(
  ctx: MemberContext,
  { branchId, toBranchId, items }: Input<typeof stockApi.transfer>,
): Promise<Page<StockChange>> {
  const storeId = ctx.store.id;
  const origin = { storeId, branchId };
  const destination = { storeId, branchId: toBranchId };
  const transfer = { reason: 'transfer', userId: ctx.userId, at: ctx.clock.now() } as const;

  return transact(ctx, async (tx) => {
    const { name: originName } = await branchToChange(tx, storeId, branchId);
    const { name: destinationName } = await branchToChange(tx, storeId, toBranchId);
    const lines = await resolveStockLines(tx, storeId, items);
    const quantities = sumByProduct(lines);
    const productIds = [...quantities.keys()];

    // Locks are taken in branch id order, so that transfers in opposite directions cannot deadlock.
    const lockOrder = branchId < toBranchId ? [origin, destination] : [destination, origin];
    for (const branch of lockOrder) await settleLots(tx, branch, productIds);
    refuseShortage(lines, await lockStockLevels(tx, origin, productIds));

    const changes = await recordMovement(tx, {
      ...transfer,
      ...origin,
      deltas: negateQuantities(quantities),
      note: `To ${destinationName}`,
    });
    await moveStock(tx, { ...transfer, ...destination, deltas: quantities, note: `From ${originName}` });
    const transferredLots = await settleLots(tx, origin, productIds);
    await addLots(tx, destination, transferredLots);
    return wholeList(changes);
  });
}

function refuseShortage(lines: StockLine[], stock: Map<string, Quantity>): void {
  for (const line of lines) {
    const left = Math.max(0, stock.get(line.productId) ?? 0);
    if (left < line.qty) {
      throw new Refusal('out_of_stock', `${describeShortage({ line, left })} of ${line.name}.`);
    }
  }
}
