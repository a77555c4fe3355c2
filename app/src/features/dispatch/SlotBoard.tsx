import type { DispatchSlot } from '@grocer/core/dispatch/api';
import type { DispatchOrder, Draft } from '@grocer/core/dispatch/draft';
import { plural } from '@grocer/core/words';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Loaded } from '../../ui/Loaded';
import { RiderSheet } from '../orders/RiderSheet';
import { useRiders } from '../tracking/queries';
import { DispatchLayout } from './DispatchLayout';
import { useDraftRuns, useSlotOrders } from './queries';
import { RiderCard } from './RiderCard';
import { getBranchRiders, getRiderTone, getVisibleStops } from './run-views';
import { RunCard, RunCardGrid } from './RunCard';
import { ShiftsButton } from './ShiftsButton';
import { ShiftsSheet } from './ShiftsSheet';
import { SlotChips } from './SlotChips';
import { StopRow } from './StopRow';

interface SlotBoardProps {
  slot: DispatchSlot;
  slots: DispatchSlot[];
  onDraft: (draft: Draft) => void;
}

/** A slot's orders and its branch's riders as they are now. Moving a stop here takes effect at once. */
export function SlotBoard({ slot, slots, onDraft }: SlotBoardProps): ReactElement {
  const ridersQuery = useRiders();
  const ordersQuery = useSlotOrders(slot);
  const [movingOrder, setMovingOrder] = useState<DispatchOrder>();
  const [isShiftsSheetOpen, setIsShiftsSheetOpen] = useState(false);
  const riders = getBranchRiders(ridersQuery.data?.items ?? [], slot);
  const orders = ordersQuery.data?.items ?? [];
  const runs = riders.map((rider) => ({
    ...rider,
    orders: getVisibleStops(rider, slot).map(({ order }) => order),
  }));
  // The two queries refetch separately, so a run can already hold an order that `orders` lists as unassigned.
  const runOrderIds = new Set(runs.flatMap((run) => run.orders.map(({ id }) => id)));
  const unassigned = orders.filter(({ id, riderId }) => riderId === null && !runOrderIds.has(id));
  const hasRiderOnShift = riders.some(({ shift }) => shift?.branchId === slot.branchId);
  const hasWaitingOrders = orders.some(({ status }) => status !== 'out');
  const nextAction = hasRiderOnShift ? (
    <PlanButtons slot={slot} onDraft={onDraft} />
  ) : (
    <Button label="Choose who is riding" opensSheet onPress={() => setIsShiftsSheetOpen(true)} />
  );

  return (
    <DispatchLayout
      title="Dispatch"
      actions={<ShiftsButton branchId={slot.branchId} />}
      toolbar={<SlotChips slots={slots} selected={slot} />}
      map={{ slot, riders, runs, unassigned }}
      footer={hasWaitingOrders && ridersQuery.data && nextAction}
    >
      <Loaded<unknown> query={ridersQuery.data ? ordersQuery : ridersQuery}>
        {() => (
          <RunCardGrid>
            {unassigned.length > 0 && (
              <RunCard title="No rider yet" subtitle={plural(unassigned.length, 'order')} icon={Package}>
                {unassigned.map((order) => (
                  <StopRow key={order.id} order={order} onPress={() => setMovingOrder(order)} />
                ))}
              </RunCard>
            )}
            {riders.map((rider) => (
              <RiderCard
                key={rider.riderId}
                rider={rider}
                slot={slot}
                tone={getRiderTone(riders, rider.riderId)}
                onMove={setMovingOrder}
              />
            ))}
          </RunCardGrid>
        )}
      </Loaded>
      {isShiftsSheetOpen && (
        <ShiftsSheet branchId={slot.branchId} onClose={() => setIsShiftsSheetOpen(false)} />
      )}
      {movingOrder && <RiderSheet order={movingOrder} onClose={() => setMovingOrder(undefined)} />}
    </DispatchLayout>
  );
}

function PlanButtons({
  slot: { slotId, slotStartsAt },
  onDraft,
}: Omit<SlotBoardProps, 'slots'>): ReactElement {
  const draftRuns = useDraftRuns();
  return (
    <ButtonRow>
      <Button
        label="Arrange by hand"
        kind="secondary"
        writes
        onPress={() => draftRuns({ slotId, slotStartsAt, arrangement: 'current' }).then(onDraft)}
      />
      <Button
        label="Plan runs"
        icon={Route}
        writes
        onPress={() => draftRuns({ slotId, slotStartsAt }).then(onDraft)}
      />
    </ButtonRow>
  );
}
