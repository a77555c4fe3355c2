import type { Report } from '@grocer/core/analytics/api';
import { sum } from '@grocer/core/decimal';
import { ORDER_STATUSES, STATUS_LABELS } from '@grocer/core/orders/status';
import { plural } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { Section } from '../../ui/Card';
import { useTheme } from '../../ui/theme';
import { STATUS_LOOKS } from '../orders/StatusBadge';
import { Breakdown } from './Breakdown';

export function StatusBreakdown({ counts }: { counts: Report['ordersByStatus'] }): ReactElement {
  const { tones } = useTheme();
  const segments = ORDER_STATUSES.map((status) => ({
    label: STATUS_LABELS[status],
    count: counts[status] ?? 0,
    color: tones[STATUS_LOOKS[status].tone].ink,
  })).filter(({ count }) => count > 0);
  return (
    <Section title="Orders by status">
      <Breakdown
        segments={segments}
        note={`${plural(sum(Object.values(counts)), 'order')} placed on these dates.`}
      />
    </Section>
  );
}
