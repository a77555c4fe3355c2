import type { ReactElement } from 'react';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { DeliveryMapCard } from '../tracking/OrderMap';
import { useOrder } from './queries';
import { StatusBadge } from './StatusBadge';

export function OrderMapScreen({ orderId }: { orderId: string }): ReactElement {
  const query = useOrder(orderId);
  const order = query.data;
  return (
    <Screen
      title={order ? `Order #${order.number}` : 'Map'}
      subtitle={order?.address ?? undefined}
      actions={order && <StatusBadge status={order.status} />}
      width="full"
      scroll={false}
    >
      <Stack fill pad="md">
        <Loaded query={query}>{(loadedOrder) => <DeliveryMapCard order={loadedOrder} />}</Loaded>
      </Stack>
    </Screen>
  );
}
