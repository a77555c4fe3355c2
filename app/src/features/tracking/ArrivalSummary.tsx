import { MINUTE } from '@grocer/core/clock';
import type { RunProgress } from '@grocer/core/tracking/api';
import { plural } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { type Format, useFormat } from '../../data/use-format';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { LocationBadge } from './LocationBadge';

interface ArrivalSummaryProps {
  riderName: string;
  progress: RunProgress | null;
  now: Date;
}

export function ArrivalSummary({ riderName, progress, now }: ArrivalSummaryProps): ReactElement {
  const format = useFormat();
  return (
    <Stack gap="xs" pad="xs">
      <Row justify="space-between" wrap>
        <Text size="title">{describeArrival(progress, format, now)}</Text>
        {progress && !progress.isAtAnotherDoor && <LocationBadge location={progress.location} now={now} />}
      </Row>
      <Text size="small" muted aria-live="polite">
        {progress ? describeProgress(riderName, progress) : 'The rider appears on the map during their run.'}
      </Text>
    </Stack>
  );
}

function describeArrival(progress: RunProgress | null, format: Format, now: Date): string {
  if (!progress?.expectedAt) return 'On its way';
  const isImminent = progress.stopsAhead === 0 && Date.parse(progress.expectedAt) - now.getTime() < MINUTE;
  if (isImminent) return 'Due any minute';
  return `${progress.isEstimate ? 'Estimated' : 'Expected'} at ${format.time(progress.expectedAt)}`;
}

function describeProgress(riderName: string, { isAtAnotherDoor, stopsAhead }: RunProgress): string {
  const activity = isAtAnotherDoor ? 'is making another delivery' : 'is on the way';
  const queue = stopsAhead === 0 ? 'This stop is next' : `${plural(stopsAhead, 'stop')} before this one`;
  return `${riderName} ${activity}. ${queue}.`;
}
