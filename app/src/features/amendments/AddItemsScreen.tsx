import { canAddItems } from '@grocer/core/amendments/amendment-rules';
import type { Order } from '@grocer/core/orders/order';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import { type CurrentStore, useStore } from '../../data/current-store';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { DraftCart } from '../cart/DraftCart';
import { useOrder } from '../orders/queries';
import { AdditionForm } from './AdditionForm';

/** A customer adds the contents of their own cart. Staff fill a draft cart for the order. */
export function AddItemsScreen({ orderId }: { orderId: string }): ReactElement {
  const currentStore = useStore();
  const query = useOrder(orderId);
  const order = query.data;
  const blockedReason = order && getBlockedReason(order, currentStore);

  if (!order || blockedReason) {
    return (
      <Screen title="Add items" width="page">
        {blockedReason ? (
          <EmptyState icon={PackageCheck} title="Items can't be added here" detail={blockedReason} />
        ) : (
          <Loaded query={query} />
        )}
      </Screen>
    );
  }
  if (order.customerId === currentStore.userId) return <AdditionForm order={order} />;
  return (
    <DraftCart name={`addition:${order.id}`}>
      <AdditionForm order={order} />
    </DraftCart>
  );
}

function getBlockedReason(order: Order, { role, userId }: CurrentStore): string | undefined {
  if (!canAddItems(order, role))
    return 'This order is closed to additions, so anything else needs a new order.';
  if (order.paymentKind === 'card' && order.customerId !== userId)
    return 'Only the customer can approve more on their card. They can add items in the app until you accept the order.';
  return undefined;
}
