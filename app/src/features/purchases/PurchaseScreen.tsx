import { FULFILMENT_LABELS } from '@grocer/core/orders/fulfilment';
import type { Order } from '@grocer/core/orders/order';
import { isOpen } from '@grocer/core/orders/status';
import Bike from 'lucide-react-native/icons/bike';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { Banner } from '../../ui/Banner';
import { Card, RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DeliveryProof } from '../doorstep/DeliveryProof';
import { AmendmentActions } from '../orders/AmendmentActions';
import { CancelOrderButton } from '../orders/CancelOrderButton';
import { OrderItems } from '../orders/OrderItems';
import { useOrder } from '../orders/queries';
import { STATUS_LOOKS } from '../orders/StatusBadge';
import { PaymentPrompt } from '../payments/PaymentPrompt';
import { PaymentSection } from '../payments/PaymentSection';
import { OrderChanges } from '../picking/OrderChanges';
import { OrderMap } from '../tracking/OrderMap';
import { getHeadline } from './headline';
import { OrderAgainButton } from './OrderAgainButton';
import { StepBar } from './StepBar';
import { UnfinishedAdditionBanner } from './UnfinishedAdditionBanner';

export function PurchaseScreen({ orderId }: { orderId: string }): ReactElement {
  const query = useOrder(orderId);
  const order = query.data;
  return (
    <Screen
      title={order ? `Order #${order.number}` : 'Your order'}
      footer={order && !isOpen(order.status) && <OrderAgainButton order={order} />}
    >
      <Loaded query={query}>{(loadedOrder) => <PurchaseDetails order={loadedOrder} />}</Loaded>
    </Screen>
  );
}

function PurchaseDetails({ order }: { order: Order }): ReactElement {
  return (
    <>
      <Stack>
        <PaymentPrompt order={order} />
        <StatusCard order={order} />
        <UnfinishedAdditionBanner order={order} />
        <AmendmentActions order={order} />
        {order.failedAttemptReason !== null && (
          <Banner title={order.failedAttemptReason} detail="Contact the shop to arrange another time." />
        )}
        <DeliveryProof orderId={order.id} />
        <OrderMap order={order} />
      </Stack>
      <OrderChanges order={order} />
      <DeliverySection order={order} />
      <OrderItems order={order} />
      <PaymentSection order={order} />
      {order.status === 'new' && <CancelOrderButton order={order} />}
    </>
  );
}

function StatusCard({ order }: { order: Order }): ReactElement {
  const slot = useFormat().slot(order);
  return (
    <Card gap="lg">
      <Row gap="md">
        <IconTile {...STATUS_LOOKS[order.status]} size={52} />
        <Stack fill gap="none">
          <Text size="title" role="heading" aria-level={2} aria-live="polite">
            {getHeadline(order)}
          </Text>
          <Text muted>{order.cancelReason ?? slot}</Text>
        </Stack>
      </Row>
      <StepBar order={order} showLabels />
    </Card>
  );
}

function DeliverySection({ order }: { order: Order }): ReactElement {
  const go = useGo();
  const branch = useStore().store.branches.find(({ id }) => id === order.branchId);
  return (
    <Section title={FULFILMENT_LABELS[order.fulfilment]}>
      <RowGroup>
        {order.fulfilment === 'collection' && branch && (
          <ListRow
            title={`${branch.name}, ${branch.address}`}
            subtitle={isOpen(order.status) ? `Ask for order #${order.number} at the counter` : undefined}
            leading={<IconTile icon={MapPin} />}
          />
        )}
        {order.address !== null && (
          <ListRow
            title={order.address}
            subtitle={order.doorNote ?? ''}
            leading={<IconTile icon={MapPin} />}
          />
        )}
        {order.riderName !== null && (
          <ListRow title={order.riderName} subtitle="Your rider" leading={<IconTile icon={Bike} />} />
        )}
        <ListRow
          title="Contact the shop"
          leading={<IconTile icon={Store} />}
          onPress={() => go.to('AboutShop')}
        />
      </RowGroup>
    </Section>
  );
}
