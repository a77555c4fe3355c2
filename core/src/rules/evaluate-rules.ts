import type { UntaxedSurcharge } from '../checkout/surcharge';
import { matchesCondition, type RuleOrder } from './match-condition';
import { describeExcesses } from './quantity-limit';
import type { Rule } from './rule';

export interface RuleRestrictions {
  hiddenPaymentMethodIds: string[];
  minimumAge: number | null;
  /** Why the order cannot be placed as it is, in sentences for the customer. */
  refusalMessages: string[];
}

export interface RuleOutcome extends RuleRestrictions {
  surcharges: UntaxedSurcharge[];
  isDeliveryFree: boolean;
}

/** Every matching rule applies. No effect changes what a condition reads, so the order of rules is irrelevant. */
export function evaluateRules(rules: readonly Rule[], order: RuleOrder): RuleOutcome {
  const outcome: RuleOutcome = {
    surcharges: [],
    isDeliveryFree: false,
    hiddenPaymentMethodIds: [],
    minimumAge: null,
    refusalMessages: [],
  };
  for (const { id, conditions, effect } of rules) {
    if (!conditions.every((condition) => matchesCondition(condition, order))) continue;
    switch (effect.kind) {
      case 'add_fee':
        outcome.surcharges.push({ id, name: effect.name, amount: effect.amount });
        break;
      case 'free_delivery':
        outcome.isDeliveryFree = true;
        break;
      case 'limit_quantity':
        outcome.refusalMessages.push(...describeExcesses(effect, conditions, order.lines));
        break;
      case 'hide_payment_method':
        outcome.hiddenPaymentMethodIds.push(...effect.ids);
        break;
      case 'age_check':
        outcome.minimumAge = Math.max(outcome.minimumAge ?? 0, effect.minimumAge);
        break;
      case 'refuse':
        outcome.refusalMessages.push(effect.message);
    }
  }
  return { ...outcome, refusalMessages: [...new Set(outcome.refusalMessages)] };
}
