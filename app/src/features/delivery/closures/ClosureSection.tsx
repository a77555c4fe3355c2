import type { Closure } from '@grocer/core/delivery/closure';
import { plural } from '@grocer/core/words';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../../data/current-store';
import { type Format, useFormat } from '../../../data/use-format';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { RowGroup, Section } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/Loaded';
import { Skeleton } from '../../../ui/Skeleton';
import { useClosures } from '../queries';
import { BookedOrders } from './BookedOrders';
import { ClosureSheet } from './ClosureSheet';

export function ClosureSection(): ReactElement {
  const [openSheet, setOpenSheet] = useState<{ closure?: Closure }>();
  const closures = useClosures();
  const bookedClosures = closures.data?.items.filter(({ orderCount }) => orderCount > 0) ?? [];
  return (
    <Section title="Closures">
      <Loaded query={closures} skeleton={<Skeleton rows={1} />}>
        {({ items }) => (
          <RowGroup>
            {items.map((closure) => (
              <ClosureRow key={closure.id} closure={closure} onPress={() => setOpenSheet({ closure })} />
            ))}
            {items.length === 0 && (
              <ListRow
                title="No closures planned"
                subtitle="Close for a holiday or for part of a day, and those slots can't be booked."
                leading={<IconTile icon={CalendarOff} />}
              />
            )}
          </RowGroup>
        )}
      </Loaded>
      <Button label="Add a closure" icon={Plus} writes opensSheet onPress={() => setOpenSheet({})} />
      {bookedClosures.map((closure) => (
        <BookedOrders key={closure.id} closure={closure} />
      ))}
      {openSheet && <ClosureSheet closure={openSheet.closure} onClose={() => setOpenSheet(undefined)} />}
    </Section>
  );
}

function ClosureRow({ closure, onPress }: { closure: Closure; onPress: () => void }): ReactElement {
  const period = formatPeriod(closure, useFormat());
  const branch = useStore().store.branches.find(({ id }) => id === closure.branchId);
  return (
    <ListRow
      title={closure.reason}
      subtitle={branch ? `${period}\n${branch.name} only` : period}
      trailing={
        closure.orderCount > 0 ? (
          <Badge tone="amber" label={`${plural(closure.orderCount, 'order')} booked`} />
        ) : undefined
      }
      opensSheet
      onPress={onPress}
    />
  );
}

function formatPeriod(
  { startDate, startTime, endDate, endTime }: Closure,
  { day, timeOfDay }: Format,
): string {
  if (startDate !== endDate) {
    const formatBoundary = (date: string, time: string | null): string =>
      time ? `${day(date)}, ${timeOfDay(time)}` : day(date);
    return `${formatBoundary(startDate, startTime)} – ${formatBoundary(endDate, endTime)}`;
  }
  const times = [startTime && `from ${timeOfDay(startTime)}`, endTime && `until ${timeOfDay(endTime)}`]
    .filter(Boolean)
    .join(' ');
  return `${day(startDate)}, ${times || 'all day'}`;
}
