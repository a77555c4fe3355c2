import type { ListedOrder } from '@grocer/core/orders/listed-order';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { METHOD_ICONS } from '../payment-methods/method-icons';
import { useUnsettledOrders } from './queries';

export function UnsettledOrdersScreen(): ReactElement {
  return (
    <Screen title="Money to settle" scroll={false}>
      <PagedList
        grouped
        query={useUnsettledOrders()}
        renderItem={(order) => <UnsettledOrderRow order={order} />}
        empty={
          <EmptyState
            icon={CircleCheck}
            title="Everything is settled"
            detail="Refunds to pay back, and delivered orders that aren't fully paid, appear here."
          />
        }
      />
    </Screen>
  );
}

function UnsettledOrderRow({ order }: { order: ListedOrder }): ReactElement {
  const go = useGo();
  const format = useFormat();
  return (
    <ListRow
      title={`#${order.number} · ${order.contactName}`}
      subtitle={`${format.day(order.slotDate)} · ${order.paymentLabel}`}
      leading={<IconTile icon={METHOD_ICONS[order.paymentKind]} />}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text bold figures>
            {format.money(order.due + order.toRepay)}
          </Text>
          <Text size="small" muted>
            {order.due > 0 ? 'owed to you' : 'to repay'}
          </Text>
        </Stack>
      }
      onPress={() => go.to('Order', { orderId: order.id })}
    />
  );
}
