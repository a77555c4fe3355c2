import { MINUTE } from '@grocer/core/clock';
import {
  type Draft,
  type DraftOrder,
  type DraftRun,
  moveOrder,
  scheduleRun,
} from '@grocer/core/dispatch/draft';
import { plural } from '@grocer/core/words';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useNow } from '../../data/use-now';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import type { Tone } from '../../ui/tokens';
import { StopNumber } from '../tracking/StopNumber';
import { RunCard } from './RunCard';
import { StopRow } from './StopRow';

interface DraftRunCardProps {
  draft: Draft;
  run: DraftRun;
  tone: Tone;
  onChange: (draft: Draft) => void;
  onMove: (order: DraftOrder) => void;
}

export function DraftRunCard({ draft, run, tone, onChange, onMove }: DraftRunCardProps): ReactElement {
  const format = useFormat();
  const { riderId, name, orders, loadLimit, availableAt } = run;
  const isBusy = Date.parse(availableAt) - useNow().getTime() > MINUTE;
  const availability = isBusy ? `free at ${format.time(availableAt)}` : 'free now';
  const excessCount = orders.length - loadLimit;

  return (
    <RunCard
      title={name}
      subtitle={`${orders.length} of ${plural(loadLimit, 'order')} · ${availability}`}
      tone={tone}
      badges={excessCount > 0 && <Badge label={`${excessCount} too many`} tone="amber" />}
    >
      {scheduleRun(draft, run).map(({ order, expectedAt }, index) => (
        <StopRow
          key={order.id}
          order={order}
          expectedAt={expectedAt}
          leading={<StopNumber number={index + 1} tone={tone} />}
          onPress={() => onMove(order)}
          actions={
            <>
              <Button
                label={`Deliver #${order.number} earlier`}
                kind="plain"
                icon={ChevronUp}
                iconOnly
                disabled={index === 0}
                onPress={() => onChange(moveOrder(draft, order, riderId, index - 1))}
              />
              <Button
                label={`Deliver #${order.number} later`}
                kind="plain"
                icon={ChevronDown}
                iconOnly
                disabled={index === orders.length - 1}
                onPress={() => onChange(moveOrder(draft, order, riderId, index + 1))}
              />
            </>
          }
        />
      ))}
    </RunCard>
  );
}
