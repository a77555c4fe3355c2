import { FULFILMENT_LABELS } from '@grocer/core/orders/fulfilment';
import type { Order } from '@grocer/core/orders/order';
import { getNextStatus, isOpen } from '@grocer/core/orders/status';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapIcon from 'lucide-react-native/icons/map';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useMemberStore } from '../../data/current-store';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ProblemButtons } from '../doorstep/ProblemButtons';
import { useOrderTracking } from '../tracking/queries';
import { UnseenBadge } from '../tracking/UnseenBadge';
import { AssignRiderButton } from './AssignRiderButton';
import { CallButton } from './CallButton';
import { DeliverButton } from './DeliverButton';

export function DeliveryDetails({ order }: { order: Order }): ReactElement {
  const go = useGo();
  const format = useFormat();
  const branch = useMemberStore().branches.find(({ id }) => id === order.branchId);
  const isUnseen = useOrderTracking(order.id).data?.isUnseen;
  const isDelivery = order.fulfilment === 'delivery';

  return (
    <Section title={FULFILMENT_LABELS[order.fulfilment]}>
      <RowGroup>
        <ListRow
          title={format.slot(order)}
          subtitle={branch && `From ${branch.name}`}
          leading={<IconTile icon={Clock} />}
        />
        <ListRow
          title={order.contactName ?? ''}
          subtitle={order.customerId === null ? `${order.phone} · Ordered by phone` : (order.phone ?? '')}
          leading={<IconTile icon={User} />}
          trailing={order.phone ? <CallButton phone={order.phone} iconOnly /> : null}
        />
        {order.address !== null && (
          <ListRow
            title={order.address}
            subtitle={order.doorNote ?? ''}
            leading={<IconTile icon={MapPin} />}
            trailing={
              <Button
                label="Open the map"
                kind="secondary"
                icon={MapIcon}
                iconOnly
                onPress={() => go.to('OrderMap', { orderId: order.id })}
              />
            }
          />
        )}
        {isDelivery && (
          <ListRow
            title={order.riderName ?? (isOpen(order.status) ? 'No rider yet' : 'No rider')}
            leading={<IconTile icon={Bike} />}
            trailing={isUnseen && <UnseenBadge />}
          />
        )}
      </RowGroup>
      {isDelivery && <SecondaryAction order={order} />}
      <ProblemButtons order={order} />
    </Section>
  );
}

/** The delivery action that `NextStepButton` does not already offer. */
function SecondaryAction({ order }: { order: Order }): ReactElement | null {
  const status = getNextStatus(order, useMemberStore());
  if (!isOpen(order.status) || (!order.riderId && status === 'out')) return null;
  if (order.failedAttemptReason !== null) {
    return (
      <ButtonRow>
        <AssignRiderButton order={order} kind="secondary" />
        <DeliverButton order={order} kind="secondary" />
      </ButtonRow>
    );
  }
  if (!order.riderId && status === 'delivered') return <DeliverButton order={order} kind="secondary" />;
  return <AssignRiderButton order={order} kind="secondary" />;
}
