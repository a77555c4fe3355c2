import type { PendingReturns, RefusedItem } from '@grocer/core/doorstep/api';
import type { Order } from '@grocer/core/orders/order';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card, RowGroup, Section } from '../../ui/Card';
import { ConfirmButton } from '../../ui/Confirm';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { BranchFilter } from '../stores/BranchFilter';
import { FailedOrderButtons } from './FailedOrderButtons';
import { GoodsRow } from './GoodsRow';
import { usePendingReturns, useResolveRefusedItem } from './queries';

export function ReturnsScreen({ branchId }: { branchId?: string }): ReactElement {
  const go = useGo();
  return (
    <Screen
      title="Returns"
      actions={<BranchFilter value={branchId} onChange={(id) => go.setParams({ branchId: id })} />}
    >
      <Loaded query={usePendingReturns(branchId)}>{(returns) => <ReturnLists {...returns} />}</Loaded>
    </Screen>
  );
}

function ReturnLists({ failedOrders, refusedItems }: PendingReturns): ReactElement {
  if (failedOrders.length === 0 && refusedItems.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        title="Nothing has come back"
        detail="Failed deliveries, and items refused at the door, appear here."
      />
    );
  }
  return (
    <>
      {failedOrders.length > 0 && (
        <Section title="Failed deliveries">
          {failedOrders.map((order) => (
            <FailedOrderCard key={order.id} order={order} />
          ))}
        </Section>
      )}
      {refusedItems.length > 0 && (
        <Section title="Refused items">
          {refusedItems.map((item) => (
            <RefusedItemCard key={item.id} item={item} />
          ))}
        </Section>
      )}
    </>
  );
}

function FailedOrderCard({ order }: { order: Order }): ReactElement {
  const go = useGo();
  const format = useFormat();
  return (
    <RowGroup>
      <ListRow
        title={`#${order.number} · ${order.contactName}`}
        subtitle={`${order.failedAttemptReason}\n${format.slot(order)}`}
        leading={<IconTile icon={DoorClosed} tone="red" />}
        onPress={() => go.to('Order', { orderId: order.id })}
      />
      <Stack pad="lg">
        <FailedOrderButtons order={order} kind="soft" />
      </Stack>
    </RowGroup>
  );
}

function RefusedItemCard({ item }: { item: RefusedItem }): ReactElement {
  const format = useFormat();
  const resolveItem = useResolveRefusedItem();
  const detail = `${item.reason}\nOrder #${item.orderNumber} · ${format.moment(item.refusedAt)}`;
  return (
    <Card role="article" aria-label={item.name}>
      <GoodsRow goods={item} qty={item.qty} detail={detail} />
      <ButtonRow>
        <ConfirmButton
          label="Waste"
          kind="secondary"
          question={`Waste ${item.name}?`}
          consequence="It is written off, and doesn't go back on sale."
          onPress={() => resolveItem({ refusedItemId: item.id, outcome: 'wasted' })}
        />
        <Button
          label="Restock"
          kind="soft"
          writes
          onPress={() => resolveItem({ refusedItemId: item.id, outcome: 'restocked' })}
        />
      </ButtonRow>
    </Card>
  );
}
