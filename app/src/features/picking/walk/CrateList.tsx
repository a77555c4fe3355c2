import type { Order } from '@grocer/core/orders/order';
import { pickingApi } from '@grocer/core/picking/api';
import { countPickedItems } from '@grocer/core/picking/walk';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { RowGroup, Section } from '../../../ui/Card';
import { ConfirmButton } from '../../../ui/Confirm';
import { ListRow } from '../../../ui/ListRow';
import { describeProgress } from '../describe-progress';
import { usePickingAction } from '../queries';

interface CrateListProps {
  orders: Order[];
  onPack: (orderId: string) => void;
}

export function CrateList({ orders, onPack }: CrateListProps): ReactElement {
  return (
    <Section title="Crates">
      <RowGroup>
        {orders.map((order) => (
          <CrateRow key={order.id} order={order} onPack={() => onPack(order.id)} />
        ))}
      </RowGroup>
    </Section>
  );
}

function CrateRow({ order, onPack }: { order: Order; onPack: () => void }): ReactElement {
  const releaseOrder = usePickingAction(pickingApi.release);
  const progress = countPickedItems(order.items);
  return (
    <ListRow
      title={`Crate ${order.crateNumber} · #${order.number}`}
      subtitle={`${order.contactName}\n${describeProgress(progress)}`}
      trailing={
        progress.pickedCount === progress.itemCount ? (
          <Button label="Pack" kind="soft" writes opensSheet onPress={onPack} />
        ) : (
          <ConfirmButton
            label="Release"
            kind="secondary"
            question={`Release order #${order.number}?`}
            consequence="It leaves your walk, for anyone to finish. What is in its crate stays picked."
            onPress={() => releaseOrder({ orderId: order.id })}
          />
        )
      }
    />
  );
}
