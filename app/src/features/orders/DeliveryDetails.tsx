import type { Order } from '@grocer/core/orders/order';
import { isOpen } from '@grocer/core/orders/status';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { useFormat } from '../../data/use-format';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { AssignRiderButton } from './AssignRiderButton';

export function DeliveryDetails({ order }: { order: Order }): ReactElement {
  const format = useFormat();
  const branch = useStore().store.branches.find(({ id }) => id === order.branchId);
  return (
    <Section title="Delivery">
      <RowGroup>
        <ListRow
          title={format.slot(order)}
          subtitle={branch && `From ${branch.name}`}
          leading={<IconTile icon={Clock} />}
        />
        <ListRow
          title={order.contactName ?? ''}
          subtitle={order.phone ?? ''}
          leading={<IconTile icon={User} />}
        />
        <ListRow
          title={order.address ?? ''}
          subtitle={order.doorNote ?? ''}
          leading={<IconTile icon={MapPin} />}
        />
        <ListRow title={order.riderName ?? 'No rider yet'} leading={<IconTile icon={Bike} />} />
      </RowGroup>
      {isOpen(order.status) && <AssignRiderButton order={order} kind="secondary" />}
    </Section>
  );
}
