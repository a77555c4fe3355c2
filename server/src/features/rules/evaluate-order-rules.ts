import type { OrderItem } from '@grocer/core/orders/order';
import { evaluateRules, type RuleOutcome } from '@grocer/core/rules/evaluate-rules';
import type { Db } from '../../db/connect';
import type { OrderRow } from '../../db/tables/orders';
import type { StoreRow } from '../../db/tables/stores';
import { attachCategories } from '../catalog/attach-categories';
import { isCustomersFirstOrder } from './first-order';
import { loadActiveRules } from './list-rules';

export type RuleItem = Pick<OrderItem, 'productId' | 'name' | 'qty' | 'unit' | 'sellByWeight' | 'components'>;

/** Evaluates today's rules on a placed order as a change would leave it. `minimumAge` never falls. */
export async function evaluateOrderRules(
  db: Db,
  store: StoreRow,
  order: OrderRow,
  items: readonly RuleItem[],
): Promise<RuleOutcome> {
  const outcome = evaluateRules(await loadActiveRules(db, store), {
    ...order,
    lines: await attachCategories(db, store.id, items),
    slot: { date: order.slotDate, start: order.slotStart },
    isFirstOrder: await isCustomersFirstOrder(db, order),
  });
  const ages = [order.minimumAge, outcome.minimumAge].filter((age) => age !== null);
  return { ...outcome, minimumAge: ages.length > 0 ? Math.max(...ages) : null };
}
