import { Refusal } from '@grocer/core/refusal';
import type { RuleRestrictions } from '@grocer/core/rules/evaluate-rules';

export function checkRestrictions(
  { refusalMessages, hiddenPaymentMethodIds }: RuleRestrictions,
  paymentMethodId: string,
): void {
  if (refusalMessages.length > 0) throw new Refusal('refused_by_rule', refusalMessages.join(' '), 'items');
  if (hiddenPaymentMethodIds.includes(paymentMethodId)) {
    throw new Refusal(
      'payment_unavailable',
      "That way to pay isn't available for an order like this.",
      'paymentMethodId',
    );
  }
}
