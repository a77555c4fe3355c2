import { isSelected, type SelectableProduct } from '../catalog/product-selection';
import { getWeekday } from '../date-range';
import type { Money } from '../money';
import type { Quantity } from '../quantity';
import type { Condition } from './rule';

export interface RuleProduct extends SelectableProduct {
  name: string;
  qty: Quantity;
  unit: string;
  sellByWeight: boolean;
}

export interface RuleLine extends RuleProduct {
  /** The contents of one bundle. Empty for any other product. */
  components: readonly RuleProduct[];
}

/** A fact is undefined until the customer has chosen it, or if the order has none. No condition on it holds. */
export interface OrderFacts {
  branchId?: string | undefined;
  zoneId?: string | null | undefined;
  /** In the store's time zone. */
  slot?: { date: string; start: string } | undefined;
  paymentMethodId?: string | undefined;
  isFirstOrder?: boolean | undefined;
}

export interface RuleOrder extends OrderFacts {
  lines: readonly RuleLine[];
  subtotal: Money;
}

export function matchesCondition(condition: Condition, order: RuleOrder): boolean {
  const { slot, subtotal } = order;
  switch (condition.kind) {
    case 'branch':
      return condition.ids.some((id) => id === order.branchId);
    case 'zone':
      return condition.ids.some((id) => id === order.zoneId);
    case 'payment_method':
      return condition.ids.some((id) => id === order.paymentMethodId);
    case 'day':
      return slot !== undefined && condition.weekdays.includes(getWeekday(slot.date));
    case 'time':
      return slot !== undefined && isInTimeRange(slot.start, condition);
    case 'subtotal':
      return condition.comparison === 'under' ? subtotal < condition.amount : subtotal >= condition.amount;
    case 'products':
      return order.lines.some((line) =>
        [line, ...line.components].some((product) => isSelected(condition.selection, product)),
      );
    case 'first_order':
      return order.isFirstOrder === true;
  }
}

function isInTimeRange(time: string, { from, to }: Record<'from' | 'to', string>): boolean {
  return from < to ? from <= time && time < to : from <= time || time < to;
}
