import type { DispatchRider, SlotKey } from '@grocer/core/dispatch/api';
import type { DispatchOrder } from '@grocer/core/dispatch/draft';
import { getMinutesLate } from '@grocer/core/dispatch/lateness';
import { isLate } from '@grocer/core/orders/status';
import { plural } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { useNow } from '../../data/use-now';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/tokens';
import { LocationBadge } from '../tracking/LocationBadge';
import { STALENESS_TICK_MS } from '../tracking/markers';
import { StopNumber } from '../tracking/StopNumber';
import { getVisibleStops } from './run-views';
import { RunCard } from './RunCard';
import { StopRow } from './StopRow';

interface RiderCardProps {
  rider: DispatchRider;
  slot: SlotKey;
  tone: Tone;
  onMove: (order: DispatchOrder) => void;
}

/** The badges count all of the rider's stops, including those of other slots. */
export function RiderCard({ rider, slot, tone, onMove }: RiderCardProps): ReactElement {
  const now = useNow(STALENESS_TICK_MS);
  const visibleStops = getVisibleStops(rider, slot);
  const unseenCount = rider.stops.filter((stop) => stop.isUnseen).length;
  const lateCount = rider.stops.filter(({ order, expectedAt }) =>
    expectedAt ? getMinutesLate(expectedAt, order.slotEndsAt) > 0 : isLate(order, now),
  ).length;

  return (
    <RunCard
      title={rider.name}
      subtitle={describeWorkload(rider, visibleStops.length)}
      tone={tone}
      badges={
        <>
          {rider.run && <LocationBadge location={rider.run.location} now={now} />}
          {lateCount > 0 && <Badge label={`${lateCount} late`} tone="red" />}
          {unseenCount > 0 && <Badge label={`${unseenCount} not seen`} tone="amber" />}
        </>
      }
    >
      {visibleStops.map((stop, index) => (
        <StopRow
          key={stop.order.id}
          {...stop}
          leading={<StopNumber number={index + 1} tone={tone} />}
          onPress={() => onMove(stop.order)}
        />
      ))}
    </RunCard>
  );
}

function describeWorkload({ run, shift, stops }: DispatchRider, visibleCount: number): string {
  const otherCount = stops.length - visibleCount;
  return [
    run ? 'On a run' : shift && 'On shift',
    plural(visibleCount, 'stop'),
    otherCount > 0 && `${otherCount} in other slots`,
    run?.isEstimate && 'estimated times',
  ]
    .filter(Boolean)
    .join(' · ');
}
