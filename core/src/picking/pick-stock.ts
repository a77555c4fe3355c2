import type { ProductQuantity } from '../catalog/product';
import { addQuantities, multiplyQuantities, type Quantity } from '../quantity';
import { type DemandLine, partsOf } from '../stock/demand';

/** Stock that a picker did not find on the shelf. */
export interface WriteOff extends ProductQuantity {
  /** Whether `qty` includes all the stock that was still on sale. */
  isSoldOut: boolean;
}

export interface ItemPick {
  /** Null returns the item to the unpicked state. */
  qty: Quantity | null;
  /** The products that ran out: the item's own, or some components of a bundle. */
  missingProductIds: readonly string[];
  markSoldOut: boolean;
}

interface PickedItem extends DemandLine {
  suppliedQty: Quantity;
  writeOffs: readonly WriteOff[];
}

interface PickStockChanges {
  /** The change in what the order takes from stock, by product id. */
  saleDeltas: Map<string, Quantity>;
  /** The change in what is written off as missing, by product id. */
  correctionDeltas: Map<string, Quantity>;
  writeOffs: WriteOff[];
}

/**
 * Returns the movements that replace `item`'s previous pick, if any, with `pick`. A missing quantity leaves
 * the sale and is written off, so it never returns to sellable stock.
 */
export function getPickStockChanges(
  item: PickedItem,
  pick: ItemPick,
  stockByProduct: ReadonlyMap<string, Quantity>,
): PickStockChanges {
  const changes: PickStockChanges = { saleDeltas: new Map(), correctionDeltas: new Map(), writeOffs: [] };

  for (const { productId, qty: qtyPerItem } of partsOf(item)) {
    const stock = stockByProduct.get(productId) ?? 0;
    const takenQty = multiplyQuantities(pick.qty ?? item.qty, qtyPerItem);
    const saleDelta = addQuantities(multiplyQuantities(item.suppliedQty, qtyPerItem), -takenQty);
    const restoredQty = getRestorableQty(item, productId, stock);

    let writtenOffQty = 0;
    if (pick.missingProductIds.includes(productId)) {
      const missingQty = addQuantities(multiplyQuantities(item.qty, qtyPerItem), -takenQty);
      const remainingStock = addQuantities(stock, saleDelta, restoredQty);
      writtenOffQty = pick.markSoldOut ? Math.max(missingQty, remainingStock) : missingQty;
      changes.writeOffs.push({ productId, qty: writtenOffQty, isSoldOut: pick.markSoldOut });
    }
    changes.saleDeltas.set(productId, saleDelta);
    changes.correctionDeltas.set(productId, addQuantities(restoredQty, -writtenOffQty));
  }
  return changes;
}

function getRestorableQty(item: PickedItem, productId: string, stock: Quantity): Quantity {
  const writeOff = item.writeOffs.find((candidate) => candidate.productId === productId);
  // A sold-out product that has stock again was counted or received since, and that figure supersedes the write-off.
  return !writeOff || (writeOff.isSoldOut && stock > 0) ? 0 : writeOff.qty;
}
