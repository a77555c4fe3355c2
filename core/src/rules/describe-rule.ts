import type { Money } from '../money';
import { joinNames } from '../words';
import type { Condition, Effect, RuleFields } from './rule';

export interface DescriptionContext {
  namesById: ReadonlyMap<string, string>;
  formatMoney: (amount: Money) => string;
  formatTimeOfDay: (time: string) => string;
}

const MAX_LISTED_NAMES = 4;
const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** "When the cart has Wine or Beer, check that the customer is 18 or over" */
export function describeRule({ conditions, effect }: RuleFields, context: DescriptionContext): string {
  const clauses = conditions.map((condition) => describeCondition(condition, context));
  const opening = clauses.length === 0 ? 'Always' : `When ${clauses.join(' and ')},`;
  return `${opening} ${describeEffect(effect, context)}`;
}

export function describeCondition(condition: Condition, context: DescriptionContext): string {
  switch (condition.kind) {
    case 'branch':
      return `the branch is ${listNames(condition.ids, 'or', context)}`;
    case 'zone':
      return `the zone is ${listNames(condition.ids, 'or', context)}`;
    case 'payment_method':
      return `the payment is ${listNames(condition.ids, 'or', context)}`;
    case 'day':
      return `the slot is on ${joinNames(
        condition.weekdays.flatMap((weekday) => WEEKDAY_NAMES[weekday] ?? []),
        'or',
      )}`;
    case 'time':
      return `the slot starts from ${context.formatTimeOfDay(condition.from)} until ${context.formatTimeOfDay(condition.to)}`;
    case 'subtotal':
      return `the subtotal is ${condition.comparison === 'under' ? 'under' : 'at least'} ${context.formatMoney(condition.amount)}`;
    case 'products': {
      const { categoryIds, productIds } = condition.selection;
      return `the cart has ${listNames([...categoryIds, ...productIds], 'or', context)}`;
    }
    case 'first_order':
      return "it's the customer's first order";
  }
}

function describeEffect(effect: Effect, context: DescriptionContext): string {
  switch (effect.kind) {
    case 'add_fee':
      return `add ${context.formatMoney(effect.amount)} as “${effect.name}”`;
    case 'free_delivery':
      return 'make delivery free';
    case 'limit_quantity':
      return `allow at most ${effect.maxQty} ${effect.scope === 'each' ? 'of each product' : 'in total'}`;
    case 'hide_payment_method':
      return `hide ${listNames(effect.ids, 'and', context)}`;
    case 'age_check':
      return `check that the customer is ${effect.minimumAge} or over`;
    case 'refuse':
      return `refuse the order with “${effect.message}”`;
  }
}

function listNames(ids: string[], conjunction: 'and' | 'or', { namesById }: DescriptionContext): string {
  const names = ids.map((id) => namesById.get(id) ?? '(removed)');
  if (names.length <= MAX_LISTED_NAMES) return joinNames(names, conjunction);
  const listedNames = names.slice(0, MAX_LISTED_NAMES - 1);
  return joinNames([...listedNames, `${names.length - listedNames.length} others`], conjunction);
}
