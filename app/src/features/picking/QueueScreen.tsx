import type { QueuedOrder } from '@grocer/core/picking/api';
import { MAX_WALK_ORDERS } from '@grocer/core/picking/walk';
import { plural } from '@grocer/core/words';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { BranchFilter } from '../stores/BranchFilter';
import { ClaimButton } from './ClaimButton';
import { describeProgress } from './describe-progress';
import { usePickingQueue, useStartPicking, useWalk } from './queries';

export function QueueScreen({ branchId }: { branchId?: string }): ReactElement {
  const go = useGo();
  const query = usePickingQueue(branchId);
  const crateCount = useWalk().data?.orders.length ?? 0;
  return (
    <Screen
      title="Picking"
      actions={<BranchFilter value={branchId} onChange={(value) => go.setParams({ branchId: value })} />}
      footer={
        crateCount > 0 && (
          <Button
            large
            label={`Continue with ${plural(crateCount, 'order')}`}
            onPress={() => go.to('Walk')}
          />
        )
      }
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={ShoppingBasket}
              title="Nothing to pick"
              detail="New orders appear here as they come in."
            />
          ) : (
            items
              .filter((order) => items.find((other) => isSameSlot(order, other)) === order)
              .map((firstOrder) => (
                <SlotSection
                  key={`${firstOrder.slotId} ${firstOrder.slotDate}`}
                  slot={firstOrder}
                  orders={items.filter((order) => isSameSlot(order, firstOrder))}
                  freeCrateCount={MAX_WALK_ORDERS - crateCount}
                />
              ))
          )
        }
      </Loaded>
    </Screen>
  );
}

interface SlotSectionProps {
  slot: Pick<QueuedOrder, 'branchId' | 'slotDate' | 'slotStart' | 'slotEnd'>;
  orders: QueuedOrder[];
  freeCrateCount: number;
}

function SlotSection({ slot, orders, freeCrateCount }: SlotSectionProps): ReactElement {
  const format = useFormat();
  const startPicking = useStartPicking();
  const { branches } = useStore().store;
  const branchName = branches.length > 1 && branches.find(({ id }) => id === slot.branchId)?.name;
  const orderIds = orders
    .filter((order) => order.crateNumber === null)
    .map((order) => order.id)
    .slice(0, freeCrateCount);

  return (
    <Section title={[format.slot(slot), branchName].filter(Boolean).join(' · ')}>
      {orderIds.length > 1 && (
        <Button
          label={`Pick ${orderIds.length} orders together`}
          kind="soft"
          icon={ShoppingBasket}
          writes
          onPress={() => startPicking({ orderIds })}
        />
      )}
      <RowGroup>
        {orders.map((order) => (
          <ListRow
            key={order.id}
            title={`#${order.number} · ${order.contactName}`}
            subtitle={[describeProgress(order), order.pickerName].filter(Boolean).join(' · ')}
            trailing={<ClaimButton order={order} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function isSameSlot(a: QueuedOrder, b: QueuedOrder): boolean {
  return a.slotId === b.slotId && a.slotDate === b.slotDate;
}
