import type { Order } from '@grocer/core/orders/order';
import { isOpen } from '@grocer/core/orders/status';
import { isStaff } from '@grocer/core/team/roles';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { type CurrentStore, useAccount, useStore } from '../../data/current-store';
import { showFailure } from '../../data/toast';
import { useGo } from '../../navigation/use-go';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useOrder } from '../orders/queries';
import { type OrderLink, setPendingLink } from './pending-link';

/** Redirects a notice or a mail link to the order screen that matches the user's part in the order. */
export function OrderLinkScreen({ storeId, orderId }: OrderLink): ReactElement {
  const { store } = useStore();
  const { memberships } = useAccount().account;
  const needsSwitch =
    storeId !== store.id && memberships.some((membership) => membership.storeId === storeId);
  return (
    <Screen title="Order">
      {needsSwitch ? (
        <StoreSwitch storeId={storeId} orderId={orderId} />
      ) : (
        <OrderRedirect orderId={orderId} />
      )}
    </Screen>
  );
}

function StoreSwitch(link: OrderLink): null {
  const { openStore } = useAccount();
  const switchStore = useEffectEvent(() => {
    setPendingLink(link);
    openStore(link.storeId).catch(showFailure);
  });
  useEffect(() => switchStore(), []);
  return null;
}

function OrderRedirect({ orderId }: { orderId: string }): ReactElement {
  const go = useGo();
  const currentStore = useStore();
  const query = useOrder(orderId);
  const redirectTo = useEffectEvent((order: Order) =>
    go.instead(getScreenName(order, currentStore), { orderId }),
  );
  useEffect(() => {
    if (query.data) redirectTo(query.data);
  }, [query.data]);
  return <Loaded query={query} />;
}

function getScreenName(order: Order, { userId, role }: CurrentStore): 'Stop' | 'Purchase' | 'Order' {
  if (order.riderId === userId && isOpen(order.status)) return 'Stop';
  if (order.customerId === userId) return 'Purchase';
  return isStaff(role) ? 'Order' : 'Stop';
}
