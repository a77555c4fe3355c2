import type { Allergen } from '@grocer/core/catalog/allergens';
import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import { findSubstitute, getOrderedItems, getSuppliedDemand } from '@grocer/core/orders/supply';
import { isBillFinal } from '@grocer/core/payments/payment-state';
import type { pickingApi } from '@grocer/core/picking/api';
import { describeNewAllergens, getNewAllergens, isDeclined } from '@grocer/core/picking/substitutes';
import { notFound, Refusal } from '@grocer/core/refusal';
import { negateQuantities } from '@grocer/core/stock/demand';
import type { MemberContext } from '../../context';
import { getItemById, listOrderItems } from '../../db/order-items';
import { one } from '../../db/rows';
import { type OrderItemRow, orderItems, type OrderRow } from '../../db/tables/orders';
import { transact, type Tx } from '../../db/transact';
import { settleBill } from '../billing/settle-bill';
import { filterProducts } from '../catalog/filter-products';
import { freezeLines } from '../checkout/freeze-lines';
import { moveOrderStock } from '../orders/move-order-stock';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';
import { lockStockLevels } from '../stock/lock-stock-levels';
import { lockOrderForPicking } from './claim-orders';
import { getMinimumAge } from './get-minimum-age';
import { priceSubstitute } from './price-substitute';
import { describeShortage, findShortages } from '@grocer/core/stock/shortages';

type SubstituteInput = Input<typeof pickingApi.addSubstitute>;

interface Substitution extends SubstituteInput {
  order: OrderRow;
  /** The item that is replaced. */
  item: OrderItemRow;
}

export function addSubstitute(ctx: MemberContext, input: SubstituteInput): Promise<Order> {
  return transact(ctx, async (tx) => {
    const order = await lockOrderForPicking(tx, ctx, input.orderId);
    const items = await listOrderItems(tx, order);
    const item = getItemById(getOrderedItems(items), input.itemId);
    checkSubstitutable(order, item, findSubstitute(items, item.id));

    const substitute = await insertSubstitute(tx, ctx, { ...input, order, item });
    const minimumAge = await getMinimumAge(tx, ctx, order, items);
    const set = await settleBill(tx, ctx, { ...order, minimumAge }, 'Not supplied');
    await takeSubstituteStock(tx, ctx, order, substitute);
    const note = `${substitute.name} instead of ${item.name}`;
    return presentOrder(tx, ctx, await changeOrder(tx, ctx, order, { kind: 'picking', note, set }));
  });
}

function checkSubstitutable(order: OrderRow, item: OrderItemRow, substitute: OrderItemRow | undefined): void {
  if (!item.allowSubstitute || (substitute && isDeclined(substitute))) {
    throw new Refusal('wrong_state', `The customer doesn't want a substitute for ${item.name}.`);
  }
  if (isBillFinal(order)) {
    throw new Refusal('wrong_state', "The card has already been charged, so a substitute can't be added.");
  }
  if (substitute) throw new Refusal('duplicate', `${item.name} already has a substitute.`);
  if (!item.isShort) throw new Refusal('wrong_state', `Mark ${item.name} as short or missing first.`);
}

async function insertSubstitute(
  tx: Tx,
  ctx: MemberContext,
  substitution: Substitution,
): Promise<OrderItemRow> {
  const { order, item, productId, qty, replacesAll } = substitution;
  const newAllergens = await checkNewAllergens(tx, substitution);
  const frozenLine = one(await freezeLines(tx, order.storeId, [{ productId, qty }]));
  const line = await priceSubstitute(tx, ctx, { order, item, line: frozenLine, replacesAll });
  const values = {
    ...line,
    storeId: order.storeId,
    orderId: order.id,
    substituteForId: item.id,
    newAllergens,
    pickedQty: qty,
    suppliedQty: qty,
    billedQty: qty,
    estimatedTotal: 0,
  };
  return one(await tx.insert(orderItems).values(values).returning());
}

/** Returns the allergens that the substitute adds, and refuses them unless `acceptNewAllergens` is set. */
async function checkNewAllergens(
  tx: Tx,
  { order, item, productId, acceptNewAllergens }: Substitution,
): Promise<Allergen[]> {
  if (productId === item.productId)
    throw new Refusal('invalid_input', 'Choose a different product.', 'productId');
  const { storeId, branchId } = order;
  const products = await filterProducts(tx, { storeId, branchId, productIds: [item.productId, productId] });
  const [replaced, substitute] = [item.productId, productId].map((id) =>
    products.find((product) => product.id === id),
  );
  if (!substitute) throw notFound('product');

  // If the replaced product was deleted, every allergen counts as new.
  const newAllergens = getNewAllergens(replaced?.containedAllergens ?? [], substitute.containedAllergens);
  if (newAllergens.length > 0 && !acceptNewAllergens) {
    throw new Refusal('invalid_input', describeNewAllergens(newAllergens, item.name), 'acceptNewAllergens');
  }
  return newAllergens;
}

async function takeSubstituteStock(
  tx: Tx,
  ctx: MemberContext,
  order: OrderRow,
  substitute: OrderItemRow,
): Promise<void> {
  const demand = getSuppliedDemand([substitute]);
  const [shortage] = findShortages([substitute], await lockStockLevels(tx, order, [...demand.keys()]));
  // As with any weighing, the last of a product may weigh more than its stock.
  if (shortage && !(substitute.sellByWeight && shortage.left > 0)) {
    throw new Refusal(
      'out_of_stock',
      `${describeShortage(shortage)} that isn't promised to another order.`,
      'qty',
    );
  }
  await moveOrderStock(tx, ctx, order, {
    deltas: negateQuantities(demand),
    reason: 'sale',
    note: 'Substitute',
  });
}
