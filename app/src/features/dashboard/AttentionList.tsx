import type { StockAlert } from '@grocer/core/dashboard/api';
import { ORDER_STATUSES, STATUS_LABELS } from '@grocer/core/orders/status';
import { PAGE_SIZE } from '@grocer/core/page';
import { formatNumber, plural } from '@grocer/core/words';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { type Go, useGo } from '../../navigation/use-go';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Skeleton } from '../../ui/Skeleton';
import type { Tone } from '../../ui/tokens';
import { STATUS_LOOKS } from '../orders/StatusBadge';
import type { OverviewProps } from './DashboardScreen';
import { useStockAlerts } from './queries';

interface AttentionItem {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  tone: Tone;
  onPress?: () => void;
}

const EMPTY_ITEM: AttentionItem = {
  title: 'All caught up',
  subtitle: 'New orders, late orders and low stock appear here.',
  icon: CheckCheck,
  tone: 'green',
};
const STOCK_ERROR_ITEM: AttentionItem = {
  title: "Stock levels didn't load",
  subtitle: 'Try again',
  icon: CloudAlert,
  tone: 'neutral',
};

export function AttentionList(props: OverviewProps): ReactElement {
  const go = useGo();
  const { data: stockAlerts, error, refetch } = useStockAlerts(props.branchId);
  const items = [
    ...listOrderItems(props, go),
    ...listDoorstepItems(props, go),
    ...(stockAlerts?.items.flatMap((alert) => listStockItems(alert, go)) ?? []),
  ];
  if (!stockAlerts && error) items.push({ ...STOCK_ERROR_ITEM, onPress: () => void refetch() });
  if (stockAlerts && items.length === 0) items.push(EMPTY_ITEM);

  return (
    <Section title="Needs attention">
      {items.length === 0 ? (
        <Skeleton rows={1} />
      ) : (
        <RowGroup>
          {items.map(({ icon, tone, ...item }, index) => (
            <ListRow key={index} {...item} leading={<IconTile icon={icon} tone={tone} />} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

function listOrderItems({ overview, branchId }: OverviewProps, go: Go): AttentionItem[] {
  const items: AttentionItem[] = [];
  if (overview.newCount > 0) {
    items.push({
      ...STATUS_LOOKS.new,
      title: plural(overview.newCount, 'new order'),
      subtitle: 'Waiting to be accepted',
      onPress: () => go.toTab('Orders', { screen: 'new', branchId }),
    });
  }
  for (const status of ORDER_STATUSES) {
    const lateCount = overview.lateByStatus[status];
    if (!lateCount) continue;
    items.push({
      title: plural(lateCount, 'late order'),
      subtitle: `Still marked ${STATUS_LABELS[status]}`,
      icon: ClockAlert,
      tone: 'red',
      onPress: () => go.toTab('Orders', { screen: status, branchId }),
    });
  }
  return items;
}

function listDoorstepItems({ overview, branchId }: OverviewProps, go: Go): AttentionItem[] {
  const items: AttentionItem[] = [];
  if (overview.failedCount > 0) {
    items.push({
      title: plural(overview.failedCount, 'failed delivery', 'failed deliveries'),
      subtitle: 'Rebook, or mark returned',
      icon: DoorClosed,
      tone: 'red',
      onPress: () => go.to('Returns', { branchId }),
    });
  }
  if (overview.refusedItemCount > 0) {
    items.push({
      title: plural(overview.refusedItemCount, 'refused item'),
      subtitle: 'Restock or waste',
      icon: Undo2,
      tone: 'amber',
      onPress: () => go.to('Returns', { branchId }),
    });
  }
  if (overview.unsettledCount > 0) {
    items.push({
      title: `${plural(overview.unsettledCount, 'order')} to settle`,
      subtitle: 'Money owed to you, or to repay',
      icon: HandCoins,
      tone: 'amber',
      onPress: () => go.to('UnsettledOrders'),
    });
  }
  return items;
}

function listStockItems(
  { branchId, branchName, lowCount, outCount, expiringCount }: StockAlert,
  go: Go,
): AttentionItem[] {
  const items: AttentionItem[] = [];
  if (lowCount > 0) {
    items.push({
      title: `${plural(lowCount, 'product')} low on stock`,
      subtitle: outCount > 0 ? `${branchName} · ${formatNumber(outCount)} sold out` : branchName,
      icon: PackageMinus,
      tone: 'amber',
      onPress: () => go.toTab('Products', { stockStatus: 'low', state: 'active', branchId }),
    });
  }
  if (expiringCount > 0) {
    items.push({
      title: `${expiringCount < PAGE_SIZE ? plural(expiringCount, 'use-by date') : `${PAGE_SIZE}+ use-by dates`} to check`,
      subtitle: branchName,
      icon: CalendarClock,
      tone: 'amber',
      onPress: () => go.to('Expiring', { branchId }),
    });
  }
  return items;
}
