import type { MemberContext } from '../../context';
import { listOrderItems } from '../../db/order-items';
import type { OrderItemRow, OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { evaluateOrderRules } from '../rules/evaluate-order-rules';
import { loadActiveRules } from '../rules/list-rules';

/** Returns `minimumAge` for a locked order whose items have just changed from `previousItems`. */
export async function getMinimumAge(
  tx: Tx,
  { store }: MemberContext,
  order: OrderRow,
  previousItems: OrderItemRow[],
): Promise<number | null> {
  const rules = await loadActiveRules(tx, store);
  if (!rules.some(({ effect }) => effect.kind === 'age_check')) return order.minimumAge;

  async function evaluateAge(items: OrderItemRow[], lowerBound: number | null): Promise<number | null> {
    const suppliedItems = items.filter(({ suppliedQty }) => suppliedQty > 0);
    return (await evaluateOrderRules(tx, store, { ...order, minimumAge: lowerBound }, suppliedItems))
      .minimumAge;
  }

  // A check that today's rules do not explain came from a rule that has since changed, so it is kept.
  const isExplained = (await evaluateAge(previousItems, null)) === order.minimumAge;
  return evaluateAge(await listOrderItems(tx, order), isExplained ? null : order.minimumAge);
}
