import type { Fulfilment } from '@grocer/core/orders/fulfilment';
import type { Order, TimelineEntry } from '@grocer/core/orders/order';
import { getStatusLabel } from '@grocer/core/orders/status';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Bike from 'lucide-react-native/icons/bike';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import type { Tone } from '../../ui/tokens';
import { useTimeline } from './queries';
import { STATUS_LOOKS } from './StatusBadge';

export function Timeline({ order }: { order: Order }): ReactElement {
  return (
    <Section title="Timeline">
      <Loaded query={useTimeline(order.id)} skeleton={<Skeleton rows={1} />}>
        {({ items }) => (
          <RowGroup>
            {items.map((entry) => (
              <EntryRow key={entry.id} entry={entry} fulfilment={order.fulfilment} />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}

function EntryRow({ entry, fulfilment }: { entry: TimelineEntry; fulfilment: Fulfilment }): ReactElement {
  const format = useFormat();
  const { title, ...look } = describeEntry(entry, fulfilment);
  return (
    <ListRow
      title={title}
      subtitle={[format.moment(entry.at), entry.by].filter(Boolean).join(' · ')}
      leading={<IconTile {...look} size={32} />}
    />
  );
}

function describeEntry(
  { kind, status, note }: TimelineEntry,
  fulfilment: Fulfilment,
): {
  title: string;
  icon: LucideIcon;
  tone?: Tone;
} {
  if (kind === 'assigned') return { title: `Given to ${note}`, icon: Bike };
  if (kind === 'unassigned') return { title: `No longer with ${note}`, icon: Bike };
  if (kind === 'payment') return { title: note, icon: Banknote };
  if (kind === 'picking') return { title: note, icon: ShoppingBasket };
  if (kind === 'doorstep') return { title: note, icon: DoorOpen };
  if (kind === 'amended') return { title: note, icon: Pencil };
  const label = status === 'new' ? 'Placed' : getStatusLabel({ status, fulfilment });
  return { title: note ? `${label}: ${note}` : label, ...STATUS_LOOKS[status] };
}
