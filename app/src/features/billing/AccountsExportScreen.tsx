import type { DateRange } from '@grocer/core/date-range';
import { billingApi } from '@grocer/core/billing/api';
import dayjs, { type Dayjs } from 'dayjs';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactElement, useState } from 'react';
import { useDownload } from '../../data/use-download';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { DateRangePicker } from '../../ui/form/DateRangePicker';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';

const CONTENTS = [
  { icon: ReceiptText, title: 'Sales and credit notes', subtitle: 'Net, tax and gross at each tax rate.' },
  { icon: ArrowLeftRight, title: 'Money in and out', subtitle: 'Payments, repayments and wallet top-ups.' },
  {
    icon: Scale,
    title: 'Prepaid and owed',
    subtitle: 'What was paid on another day than it was billed, so that both sides add up.',
  },
];

export function AccountsExportScreen(): ReactElement {
  const downloadAccounts = useDownload(billingApi.exportAccounts);
  const thisMonth = dayjs(useFormat().today()).startOf('month');
  const thisQuarter = thisMonth.subtract(thisMonth.month() % 3, 'month');
  const [range, setRange] = useState(() => getMonthRange(thisMonth, 1));
  const presets = [
    { label: 'This month', ...getMonthRange(thisMonth, 1) },
    { label: 'Last month', ...getMonthRange(thisMonth.subtract(1, 'month'), 1) },
    { label: 'Last quarter', ...getMonthRange(thisQuarter.subtract(3, 'month'), 3) },
    { label: 'Last year', ...getMonthRange(thisMonth.startOf('year').subtract(1, 'year'), 12) },
  ];

  return (
    <Screen
      title="Accountant's export"
      subtitle={[range.from, range.to].map((date) => dayjs(date).format('D MMM YYYY')).join(' to ')}
      toolbar={<DateRangePicker presets={presets} value={range} onChange={setRange} />}
      footer={
        <Button label="Download spreadsheet" icon={Download} writes onPress={() => downloadAccounts(range)} />
      }
    >
      <Section title="For each day and payment method">
        <RowGroup>
          {CONTENTS.map(({ icon, ...row }) => (
            <ListRow key={row.title} {...row} leading={<IconTile icon={icon} />} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

function getMonthRange(firstDay: Dayjs, monthCount: number): DateRange {
  const lastDay = firstDay.add(monthCount, 'month').subtract(1, 'day');
  return { from: firstDay.format('YYYY-MM-DD'), to: lastDay.format('YYYY-MM-DD') };
}
