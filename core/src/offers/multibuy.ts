import { sum } from '../decimal';
import type { Money } from '../money';
import type { MultibuyDeal } from './deal';

/** Groups the units from the most expensive down, which gives the customer the largest saving. */
export function getMultibuySaving(
  deal: MultibuyDeal,
  lines: readonly { currentPrice: Money; qty: number }[],
): Money {
  let saving = 0;
  let openGroup: Money[] = [];

  for (const { currentPrice, qty } of [...lines].sort((a, b) => b.currentPrice - a.currentPrice)) {
    const repeatPrice = (count: number): Money[] => Array<Money>(count).fill(currentPrice);
    const fillQty = Math.min(qty, deal.qty - openGroup.length);
    openGroup.push(...repeatPrice(fillQty));
    if (openGroup.length < deal.qty) continue;

    const remainingQty = qty - fillQty;
    const wholeGroupCount = Math.floor(remainingQty / deal.qty);
    saving += getGroupSaving(deal, openGroup) + wholeGroupCount * getGroupSaving(deal, repeatPrice(deal.qty));
    openGroup = repeatPrice(remainingQty % deal.qty);
  }
  return saving;
}

/** `unitPrices` has `deal.qty` elements, in descending order. */
function getGroupSaving(deal: MultibuyDeal, unitPrices: Money[]): Money {
  return deal.kind === 'multibuy_free'
    ? sum(unitPrices.slice(deal.paidQty))
    : Math.max(0, sum(unitPrices) - deal.price);
}
