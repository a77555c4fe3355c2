import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import { findSubstitute, getOrderedItems } from '@grocer/core/orders/supply';
import type { pickingApi } from '@grocer/core/picking/api';
import { getPickStockChanges, type ItemPick } from '@grocer/core/picking/pick-stock';
import { formatQuantity, refuseFraction } from '@grocer/core/quantity';
import { Refusal } from '@grocer/core/refusal';
import { partsOf } from '@grocer/core/stock/demand';
import type { MemberContext } from '../../context';
import { getItemById, listOrderItems, matchOrderItem } from '../../db/order-items';
import { type OrderItemRow, orderItems, type OrderRow } from '../../db/tables/orders';
import { transact, type Tx } from '../../db/transact';
import { settleBill } from '../billing/settle-bill';
import { moveOrderStock } from '../orders/move-order-stock';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';
import { lockStockLevels } from '../stock/lock-stock-levels';
import { lockOrderForPicking } from './claim-orders';
import { getMinimumAge } from './get-minimum-age';

type ItemKey = Input<typeof pickingApi.undoPick>;
type PickInput = Input<typeof pickingApi.pick>;

export function pickItem(ctx: MemberContext, input: PickInput): Promise<Order> {
  return savePick(ctx, input, (item) => resolvePick(item, input));
}

export function undoPick(ctx: MemberContext, input: ItemKey): Promise<Order> {
  return savePick(ctx, input, () => ({ qty: null, missingProductIds: [], markSoldOut: false }));
}

function savePick(
  ctx: MemberContext,
  { orderId, itemId }: ItemKey,
  getPick: (item: OrderItemRow) => ItemPick,
): Promise<Order> {
  return transact(ctx, async (tx) => {
    const order = await lockOrderForPicking(tx, ctx, orderId);
    const items = await listOrderItems(tx, order);
    const item = getItemById(getOrderedItems(items), itemId);
    const substitute = findSubstitute(items, itemId);
    if (substitute && substitute.suppliedQty > 0) {
      throw new Refusal('in_use', `Remove the substitute, ${substitute.name}, first.`);
    }

    const pick = getPick(item);
    const suppliedQty = pick.qty ?? item.qty;
    const isShort = pick.missingProductIds.length > 0;
    await tx
      .update(orderItems)
      .set({ pickedQty: pick.qty, suppliedQty, isShort })
      .where(matchOrderItem(item));
    const minimumAge = await getMinimumAge(tx, ctx, order, items);
    const set = await settleBill(tx, ctx, { ...order, minimumAge }, 'Not supplied');
    await movePickedStock(tx, ctx, order, { item, pick });

    // Only shortages and their corrections are in the timeline, which would otherwise list every item.
    const kind = isShort || item.isShort ? 'picking' : null;
    const note = isShort
      ? `${item.name}: ${formatQuantity(suppliedQty, item)} of ${formatQuantity(item.qty, item)} found`
      : `${item.name}: no longer short`;
    return presentOrder(tx, ctx, await changeOrder(tx, ctx, order, { kind, note, set }));
  });
}

/** Validates `input` against `item`, and fills in its defaults. */
function resolvePick(item: OrderItemRow, { qty, markSoldOut = false, ...input }: PickInput): ItemPick {
  refuseFraction(qty, item, 'qty');
  if (!item.sellByWeight && qty > item.qty) {
    throw new Refusal('invalid_input', `The order is for only ${item.qty}.`, 'qty');
  }
  const partIds = partsOf(item).map((part) => part.productId);
  if (input.missingProductIds?.some((productId) => !partIds.includes(productId))) {
    throw new Refusal('invalid_input', `That product isn't part of ${item.name}.`, 'missingProductIds');
  }
  if (qty >= item.qty) return { qty, missingProductIds: [], markSoldOut: false };

  const isUnderweight = item.sellByWeight && qty > 0 && !markSoldOut;
  return { qty, missingProductIds: input.missingProductIds ?? (isUnderweight ? [] : partIds), markSoldOut };
}

async function movePickedStock(
  tx: Tx,
  ctx: MemberContext,
  order: OrderRow,
  { item, pick }: { item: OrderItemRow; pick: ItemPick },
): Promise<void> {
  // The lock is taken even if nothing moves, so that a concurrent shelf count sees the item as picked or not.
  const stock = await lockStockLevels(
    tx,
    order,
    partsOf(item).map((part) => part.productId),
  );
  const { saleDeltas, correctionDeltas, writeOffs } = getPickStockChanges(item, pick, stock);
  if (writeOffs.length > 0 || item.writeOffs.length > 0) {
    await tx.update(orderItems).set({ writeOffs }).where(matchOrderItem(item));
    const note = item.isShort ? 'Pick corrected' : 'Not found when picking';
    await moveOrderStock(tx, ctx, order, { deltas: correctionDeltas, reason: 'correction', note });
  }
  await moveOrderStock(tx, ctx, order, { deltas: saleDeltas, reason: 'sale', note: 'Changed when picking' });
}
