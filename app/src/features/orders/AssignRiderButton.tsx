import type { Order } from '@grocer/core/orders/order';
import { ROLE_LABELS } from '@grocer/core/team/roles';
import Bike from 'lucide-react-native/icons/bike';
import { type ReactElement, useState } from 'react';
import { Button, type ButtonProps } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Sheet } from '../../ui/Sheet';
import { useTask } from '../../ui/use-task';
import { useTeam } from '../team/queries';
import { useAssignRider } from './queries';

export function AssignRiderButton({
  order,
  ...look
}: { order: Order } & Pick<ButtonProps, 'kind' | 'large'>): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        {...look}
        writes
        icon={Bike}
        label={order.riderId ? 'Change rider' : 'Assign rider'}
        onPress={() => setChoosing(true)}
      />
      {choosing && <RiderSheet order={order} onClose={() => setChoosing(false)} />}
    </>
  );
}

function RiderSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const team = useTeam();
  const assignRider = useAssignRider();
  const [assign] = useTask((riderId: string) => assignRider({ orderId: order.id, riderId }).then(onClose));

  return (
    <Sheet title={`Who delivers #${order.number}?`} onClose={onClose}>
      <Loaded query={team}>
        {({ items }) => (
          <RowGroup>
            {[...items]
              .sort((a, b) => Number(b.role === 'rider') - Number(a.role === 'rider'))
              .map(({ userId, name, role }) => (
                <ListRow
                  key={userId}
                  title={name}
                  subtitle={ROLE_LABELS[role]}
                  selected={userId === order.riderId}
                  onPress={() => assign(userId)}
                />
              ))}
          </RowGroup>
        )}
      </Loaded>
    </Sheet>
  );
}
