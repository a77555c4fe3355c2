import type { SlotKey } from '@grocer/core/dispatch/api';
import { type DispatchOrder, type Draft, scheduleRun } from '@grocer/core/dispatch/draft';
import { getMinutesLate } from '@grocer/core/dispatch/lateness';
import { plural } from '@grocer/core/words';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDraftRuns, useSlotOrders } from './queries';

interface DraftStatusProps {
  slot: SlotKey;
  draft: Draft;
  onReplace: (draft: Draft) => void;
}

/** Summarises the draft's problems, including changes to the slot's orders since it was made. */
export function DraftStatus({
  slot: { slotId, slotStartsAt },
  draft,
  onReplace,
}: DraftStatusProps): ReactElement {
  const draftRuns = useDraftRuns();
  const slotOrders = useSlotOrders({ slotId, slotStartsAt }).data?.items;
  if (slotOrders && isOutdated(draft, slotOrders)) {
    return (
      <Banner
        title="This slot's orders have changed"
        action={
          <Button
            label="Plan again"
            kind="secondary"
            writes
            onPress={() => draftRuns({ slotId, slotStartsAt }).then(onReplace)}
          />
        }
      />
    );
  }

  const lateCount = draft.runs
    .flatMap((run) => scheduleRun(draft, run))
    .filter(({ order, expectedAt }) => getMinutesLate(expectedAt, order.slotEndsAt) > 0).length;
  const overloadedCount = draft.runs.filter((run) => run.orders.length > run.loadLimit).length;
  const problems = [
    lateCount > 0 && `${plural(lateCount, 'stop')} would be late`,
    overloadedCount > 0 && `${plural(overloadedCount, 'rider')} overloaded`,
    draft.unplanned.length > 0 && `${plural(draft.unplanned.length, 'order')} not on a run`,
  ].filter(Boolean);

  return problems.length > 0 ? (
    <Banner title={problems.join(' · ')} tone={lateCount > 0 ? 'red' : 'amber'} icon={TriangleAlert} />
  ) : (
    <Banner title="Every order arrives within its slot" tone="green" icon={CircleCheck} />
  );
}

function isOutdated({ runs, unplanned }: Draft, slotOrders: DispatchOrder[]): boolean {
  const draftIds = new Set([...runs.flatMap((run) => run.orders), ...unplanned].map(({ id }) => id));
  const waitingOrders = slotOrders.filter(({ status }) => status !== 'out');
  return waitingOrders.length !== draftIds.size || waitingOrders.some(({ id }) => !draftIds.has(id));
}
