import type { UntaxedSurcharge } from '@grocer/core/checkout/surcharge';
import type { RuleRestrictions } from '@grocer/core/rules/evaluate-rules';
import { difference } from 'es-toolkit';
import type { OrderRow } from '../../db/tables/orders';
import type { StoreRow } from '../../db/tables/stores';
import type { Tx } from '../../db/transact';
import { evaluateOrderRules, type RuleItem } from '../rules/evaluate-order-rules';

interface OrderState {
  order: OrderRow;
  items: readonly RuleItem[];
}

interface RuleChanges {
  restrictions: RuleRestrictions;
  /** Those of `restrictions` that do not apply to the order before the amendment. */
  addedRestrictions: RuleRestrictions;
  minimumAge: number | null;
  addedSurcharges: UntaxedSurcharge[];
  losesFreeDelivery: boolean;
}

/** Evaluates today's rules on both states, so that a rule created after the order is not blamed on the amendment. */
export async function compareRuleOutcomes(
  tx: Tx,
  store: StoreRow,
  current: OrderState,
  amended: OrderState,
): Promise<RuleChanges> {
  const before = await evaluateOrderRules(tx, store, current.order, current.items);
  const after = await evaluateOrderRules(tx, store, amended.order, amended.items);

  const existingIds = [...before.surcharges, ...current.order.surcharges].map(({ id }) => id);
  return {
    restrictions: after,
    addedRestrictions: {
      ...after,
      refusalMessages: difference(after.refusalMessages, before.refusalMessages),
      hiddenPaymentMethodIds: difference(after.hiddenPaymentMethodIds, before.hiddenPaymentMethodIds),
    },
    minimumAge: after.minimumAge,
    addedSurcharges: after.surcharges.filter(({ id }) => !existingIds.includes(id)),
    losesFreeDelivery:
      before.isDeliveryFree && !after.isDeliveryFree && current.order.fulfilment === 'delivery',
  };
}
