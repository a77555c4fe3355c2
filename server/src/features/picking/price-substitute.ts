import { getLineTotal, type LinePrice, priceOrder } from '@grocer/core/checkout/price-order';
import type { Money } from '@grocer/core/money';
import { getProductOffers } from '@grocer/core/offers/offer-index';
import { getAmountWithinTotal } from '@grocer/core/picking/substitute-price';
import { getReplacedQty } from '@grocer/core/picking/substitutes';
import { addQuantities, type Quantity } from '@grocer/core/quantity';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import type { OrderItemRow, OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { priceSuppliedItems } from '../billing/reprice-order';
import type { FrozenLine } from '../checkout/freeze-lines';
import { loadRunningOffers } from '../offers/load-running-offers';

interface Replacement {
  order: OrderRow;
  /** The item that `line` replaces. */
  item: OrderItemRow;
  line: FrozenLine;
  replacesAll: boolean | undefined;
}

/**
 * Prices a substitute at today's price less the order's discount code, and caps it at what the replaced
 * quantity would have cost after its offers.
 */
export async function priceSubstitute(
  tx: Tx,
  ctx: MemberContext,
  { order, item, line, replacesAll }: Replacement,
): Promise<FrozenLine & LinePrice> {
  const settings = { ...ctx.store.billing, pricesIncludeTax: order.pricesIncludeTax };
  const { currentPrice } = getProductOffers((await loadRunningOffers(tx, ctx)).index, line);
  const discounts = item.discounts.filter((discount) => discount.isCode);
  const pricedLine = one(priceOrder([{ ...line, price: currentPrice, discounts }], null, settings).lines);

  function getItemTotal(suppliedQty: Quantity): Money {
    const { amount } = one(priceSuppliedItems(order, [{ ...item, suppliedQty }]).lines);
    return getLineTotal(amount, item, settings);
  }
  const fullQty = addQuantities(item.suppliedQty, getReplacedQty(item, { ...pricedLine, replacesAll }));
  const replacedTotal = getItemTotal(fullQty) - getItemTotal(item.suppliedQty);
  return { ...pricedLine, maxAmount: getAmountWithinTotal(replacedTotal, pricedLine, settings) };
}
