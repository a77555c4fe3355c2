import { formatQuantity } from '@grocer/core/quantity';
import type { Stop } from '@grocer/core/riders/api';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ProductPicture } from '../catalog/ProductPicture';
import { DeliverButton } from '../orders/DeliverButton';
import { StatusBadge } from '../orders/StatusBadge';
import { useDeliveries } from './queries';
import { StopCard } from './StopCard';
import { StopsMap } from './StopsMap';

export function StopScreen({ orderId }: { orderId: string }): ReactElement {
  const query = useDeliveries();
  const stop = query.data?.stops.find(({ order }) => order.id === orderId);

  return (
    <Screen
      title="Delivery"
      actions={stop && <StatusBadge status={stop.order.status} />}
      footer={stop?.order.status === 'out' && <DeliverButton order={stop.order} large />}
    >
      <Loaded query={query}>{() => (stop ? <StopDetails stop={stop} /> : <FinishedStop />)}</Loaded>
    </Screen>
  );
}

function StopDetails({ stop }: { stop: Stop }): ReactElement {
  const suppliedItems = stop.order.items.filter(({ suppliedQty }) => suppliedQty > 0);
  return (
    <>
      <StopCard stop={stop} title="Order" />
      <StopsMap stops={[stop]} />
      <Section title="Items">
        <RowGroup>
          {suppliedItems.map((item) => (
            <ListRow
              key={item.id}
              title={item.name}
              leading={<ProductPicture image={item.image} categoryIcon={item.categoryIcon} />}
              trailing={
                <Text bold figures>
                  {formatQuantity(item.suppliedQty, item)}
                </Text>
              }
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

function FinishedStop(): ReactElement {
  const go = useGo();
  return (
    <EmptyState
      icon={CircleCheck}
      title="Nothing left to do here"
      detail="This order was delivered, cancelled, sent back or given to another rider."
      action={<Button label="Back to deliveries" large onPress={() => go.toTab('Deliveries')} />}
    />
  );
}
