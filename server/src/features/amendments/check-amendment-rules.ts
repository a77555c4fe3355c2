import type { UntaxedSurcharge } from '@grocer/core/checkout/surcharge';
import type { OrderRow } from '../../db/tables/orders';
import type { StoreRow } from '../../db/tables/stores';
import type { Tx } from '../../db/transact';
import { checkRestrictions } from '../checkout/check-restrictions';
import { evaluateOrderRules, type RuleItem } from '../rules/evaluate-order-rules';

interface OrderState {
  order: OrderRow;
  items: readonly RuleItem[];
}

interface RuleChanges {
  minimumAge: number | null;
  addedSurcharges: UntaxedSurcharge[];
  losesFreeDelivery: boolean;
}

/**
 * Refuses an amendment that checkout would have refused. Fees are compared between the two states under
 * today's rules, so that a rule created after the order does not by itself add a fee.
 */
export async function checkAmendmentRules(
  tx: Tx,
  store: StoreRow,
  current: OrderState,
  amended: OrderState,
): Promise<RuleChanges> {
  const before = await evaluateOrderRules(tx, store, current.order, current.items);
  const after = await evaluateOrderRules(tx, store, amended.order, amended.items);
  checkRestrictions(after, amended.order.paymentMethodId);

  const existingIds = [...before.surcharges, ...current.order.surcharges].map(({ id }) => id);
  return {
    minimumAge: after.minimumAge,
    addedSurcharges: after.surcharges.filter(({ id }) => !existingIds.includes(id)),
    losesFreeDelivery:
      before.isDeliveryFree && !after.isDeliveryFree && current.order.fulfilment === 'delivery',
  };
}
