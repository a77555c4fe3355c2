import type { Order } from '@grocer/core/orders/order';
import { isCancellable, isOpen } from '@grocer/core/orders/status';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Deferred } from '../../ui/Deferred';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { DeliveryProof } from '../doorstep/DeliveryProof';
import { AgeCheckBadge } from '../doorstep/DoorstepBadges';
import { PaymentActions } from '../payments/PaymentActions';
import { PaymentBadge } from '../payments/PaymentBadge';
import { PaymentSection } from '../payments/PaymentSection';
import { OrderChanges } from '../picking/OrderChanges';
import { PickingSection } from '../picking/PickingSection';
import { ArrivalBadge } from '../tracking/ArrivalBadge';
import { OrderMap } from '../tracking/OrderMap';
import { AmendmentActions } from './AmendmentActions';
import { CancelOrderButton } from './CancelOrderButton';
import { DeliveryDetails } from './DeliveryDetails';
import { NextStepButton } from './NextStepButton';
import { OrderItems } from './OrderItems';
import { useOrder } from './queries';
import { StatusBadge } from './StatusBadge';
import { Timeline } from './Timeline';

export function OrderScreen({ orderId }: { orderId: string }): ReactElement {
  const query = useOrder(orderId);
  const order = query.data;
  return (
    <Screen
      title={order ? `Order #${order.number}` : 'Order'}
      footer={order && isOpen(order.status) && <NextStepButton order={order} />}
    >
      <Loaded query={query}>{(loaded) => <OrderDetails order={loaded} />}</Loaded>
    </Screen>
  );
}

function OrderDetails({ order }: { order: Order }): ReactElement {
  return (
    <>
      <Row wrap>
        <StatusBadge status={order.status} fulfilment={order.fulfilment} />
        <PaymentBadge order={order} />
        <ArrivalBadge order={order} />
        <AgeCheckBadge order={order} />
      </Row>
      {order.cancelReason !== null && (
        <Banner
          tone="neutral"
          title={order.status === 'returned' ? 'Why it was returned' : 'Why it was cancelled'}
          detail={order.cancelReason}
        />
      )}
      {order.failedAttemptReason !== null && (
        <Banner tone="red" title="Delivery failed" detail={order.failedAttemptReason} />
      )}
      <OrderMap order={order} />
      <DeliveryDetails order={order} />
      <Deferred>
        <DeliveryProof orderId={order.id} />
        <PickingSection order={order} />
        <OrderChanges order={order} />
        <OrderItems order={order} />
        <AmendmentActions order={order} />
        <PaymentSection order={order}>
          <PaymentActions order={order} />
        </PaymentSection>
        <Timeline order={order} />
        {isCancellable(order.status) && <CancelOrderButton order={order} />}
      </Deferred>
    </>
  );
}
