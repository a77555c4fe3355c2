import type { PeriodTotals } from '@grocer/core/analytics/api';
import { formatNumber, plural } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { Section } from '../../ui/Card';
import { useTheme } from '../../ui/theme';
import { Breakdown } from './Breakdown';

export function CustomerBreakdown({ totals }: { totals: PeriodTotals }): ReactElement {
  const theme = useTheme();
  const { customerCount, newCustomerCount, repeatCustomerCount } = totals;
  return (
    <Section title="Customers">
      <Breakdown
        segments={[
          { label: 'Returning', count: customerCount - newCustomerCount, color: theme.accent },
          { label: 'New', count: newCustomerCount, color: theme.outline },
        ]}
        note={`${formatNumber(repeatCustomerCount)} of ${plural(customerCount, 'customer')} had two or more orders delivered on these dates.`}
      />
    </Section>
  );
}
