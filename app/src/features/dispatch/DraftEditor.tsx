import type { DispatchSlot } from '@grocer/core/dispatch/api';
import { type Draft, type DraftOrder, moveOrder } from '@grocer/core/dispatch/draft';
import { plural } from '@grocer/core/words';
import { usePreventRemove } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { showDone } from '../../data/toast';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/Button';
import { DiscardSheet } from '../../ui/form/LeaveGuard';
import { OptionSheet } from '../../ui/OptionSheet';
import { Text } from '../../ui/Text';
import { useRiders } from '../tracking/queries';
import { DispatchLayout } from './DispatchLayout';
import { DraftRunCard } from './DraftRunCard';
import { DraftStatus } from './DraftStatus';
import { useConfirmRuns } from './queries';
import { getBranchRiders, getRiderTone } from './run-views';
import { RunCard, RunCardGrid } from './RunCard';
import { StopRow } from './StopRow';

interface DraftEditorProps {
  slot: DispatchSlot;
  initialDraft: Draft;
  onClose: () => void;
}

const getOrderIds = (orders: DraftOrder[]): string[] => orders.map(({ id }) => id);

/** Edits a draft on the device. Riders are told nothing until it is confirmed. */
export function DraftEditor({ slot, initialDraft, onClose }: DraftEditorProps): ReactElement {
  const format = useFormat();
  const confirmRuns = useConfirmRuns();
  const riders = getBranchRiders(useRiders().data?.items ?? [], slot);
  const [draft, setDraft] = useState(initialDraft);
  const [movingOrder, setMovingOrder] = useState<DraftOrder>();
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const { runs, unplanned, travelTimes } = draft;

  const requestClose = (): void => (draft === initialDraft ? onClose() : setIsDiscardSheetOpen(true));
  // The system's back action closes the editor instead of leaving the dispatch screen.
  usePreventRemove(true, requestClose);

  async function confirmDraft(): Promise<void> {
    await confirmRuns({
      runs: runs.map(({ riderId, orders }) => ({ riderId, orderIds: getOrderIds(orders) })),
      unplannedOrderIds: getOrderIds(unplanned),
    });
    showDone('Runs sent to the riders');
    onClose();
  }

  return (
    <DispatchLayout
      title="Check the runs"
      subtitle={format.slot(slot)}
      onBack={requestClose}
      toolbar={<DraftStatus slot={slot} draft={draft} onReplace={setDraft} />}
      map={{ slot, riders, runs, unassigned: unplanned }}
      footer={<Button label="Confirm runs" writes onPress={confirmDraft} />}
    >
      <Text size="small" muted>
        Tap a stop to give it to another rider.{' '}
        {travelTimes.isEstimate
          ? 'Times are estimates from straight-line distance.'
          : 'Times follow the roads.'}
      </Text>
      <RunCardGrid>
        {unplanned.length > 0 && (
          <RunCard
            title="Not on a run"
            subtitle="Give these to a rider yourself, or put another rider on shift."
            icon={TriangleAlert}
            tone="amber"
          >
            {unplanned.map((order) => (
              <StopRow key={order.id} order={order} onPress={() => setMovingOrder(order)} />
            ))}
          </RunCard>
        )}
        {runs.map((run) => (
          <DraftRunCard
            key={run.riderId}
            draft={draft}
            run={run}
            tone={getRiderTone(riders, run.riderId)}
            onChange={setDraft}
            onMove={setMovingOrder}
          />
        ))}
      </RunCardGrid>
      {movingOrder && (
        <OptionSheet<string | null>
          label={`Who delivers #${movingOrder.number}?`}
          options={[
            ...runs.map(({ riderId, name, orders, loadLimit }) => ({
              value: riderId,
              label: name,
              detail: `${orders.length} of ${plural(loadLimit, 'order')}`,
            })),
            { value: null, label: 'Nobody yet' },
          ]}
          value={runs.find((run) => run.orders.includes(movingOrder))?.riderId ?? null}
          onChange={(riderId) => setDraft(moveOrder(draft, movingOrder, riderId))}
          onClose={() => setMovingOrder(undefined)}
        />
      )}
      {isDiscardSheetOpen && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsDiscardSheetOpen(false)} />
      )}
    </DispatchLayout>
  );
}
