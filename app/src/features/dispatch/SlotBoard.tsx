import type { DispatchSlot } from '@grocer/core/dispatch/api';
import type { DispatchOrder, Draft } from '@grocer/core/dispatch/draft';
import { plural } from '@grocer/core/words';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { Banner } from '../../ui/Banner';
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
  const riders = getBranchRiders(ridersQuery.data?.items ?? [], slot);
  const orders = ordersQuery.data?.items ?? [];
  const unassigned = orders.filter(({ riderId }) => riderId === null);
  const runs = riders.map((rider) => ({
    ...rider,
    orders: getVisibleStops(rider, slot).map(({ order }) => order),
  }));
  const hasRiderOnShift = riders.some(({ shift }) => shift?.branchId === slot.branchId);
  const hasWaitingOrders = orders.some(({ status }) => status !== 'out');

  return (
    <DispatchLayout
      title="Dispatch"
      actions={<ShiftsButton branchId={slot.branchId} />}
      toolbar={<SlotChips slots={slots} selected={slot} />}
      map={{ slot, riders, runs, unassigned }}
      footer={hasWaitingOrders && <PlanButtons slot={slot} disabled={!hasRiderOnShift} onDraft={onDraft} />}
    >
      <Loaded<unknown> query={ridersQuery.data ? ordersQuery : ridersQuery}>
        {() => (
          <>
            {hasWaitingOrders && !hasRiderOnShift && (
              <Banner
                title="Nobody is on shift here"
                detail="Open Shifts and choose who is riding, then plan their runs."
              />
            )}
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
          </>
        )}
      </Loaded>
      {movingOrder && <RiderSheet order={movingOrder} onClose={() => setMovingOrder(undefined)} />}
    </DispatchLayout>
  );
}

function PlanButtons({
  slot: { slotId, slotStartsAt },
  disabled,
  onDraft,
}: Omit<SlotBoardProps, 'slots'> & { disabled: boolean }): ReactElement {
  const draftRuns = useDraftRuns();
  return (
    <ButtonRow>
      <Button
        label="Arrange by hand"
        kind="secondary"
        writes
        disabled={disabled}
        onPress={() => draftRuns({ slotId, slotStartsAt, arrangement: 'current' }).then(onDraft)}
      />
      <Button
        label="Plan runs"
        icon={Route}
        writes
        disabled={disabled}
        onPress={() => draftRuns({ slotId, slotStartsAt }).then(onDraft)}
      />
    </ButtonRow>
  );
}
