import type { DispatchRider } from '@grocer/core/dispatch/api';
import type { OrderSummary } from '@grocer/core/orders/order';
import { ROLE_LABELS } from '@grocer/core/team/roles';
import { plural } from '@grocer/core/words';
import Bike from 'lucide-react-native/icons/bike';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Sheet } from '../../ui/Sheet';
import { useTheme } from '../../ui/theme';
import { useTask } from '../../ui/use-task';
import { useRiders } from '../tracking/queries';
import { useAssignRider } from './queries';

interface RiderSheetProps {
  order: Pick<OrderSummary, 'id' | 'number' | 'status' | 'riderId'>;
  onClose: () => void;
}

export function RiderSheet({ order, onClose }: RiderSheetProps): ReactElement {
  const theme = useTheme();
  const query = useRiders();
  const assignRider = useAssignRider();
  const [selectRider] = useTask((riderId: string) =>
    assignRider({ orderId: order.id, riderId }).then(onClose),
  );

  return (
    <Sheet title={`Who delivers #${order.number}?`} onClose={onClose}>
      {order.status === 'out' && order.riderId !== null && (
        <Banner
          title="This order has left the shop"
          detail="The riders need to meet and hand its bags over."
        />
      )}
      <Loaded query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map((rider) => (
              <ListRow
                key={rider.riderId}
                title={rider.name}
                subtitle={describeAvailability(rider)}
                leading={<IconTile icon={Bike} tone={rider.shift && !rider.run ? 'green' : 'neutral'} />}
                selected={rider.riderId === order.riderId}
                trailing={rider.riderId === order.riderId && <Check size={20} color={theme.accent} />}
                onPress={() => selectRider(rider.riderId)}
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Sheet>
  );
}

function describeAvailability({ role, run, shift, stops }: DispatchRider): string {
  return [
    ROLE_LABELS[role],
    run ? 'on a run' : shift && 'on shift',
    stops.length > 0 && plural(stops.length, 'order'),
  ]
    .filter(Boolean)
    .join(' · ');
}
