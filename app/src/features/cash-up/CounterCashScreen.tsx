import { type CounterCash, MAX_LISTED_COLLECTIONS } from '@grocer/core/cash-up/api';
import { addDays } from '@grocer/core/date-range';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../data/current-store';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { AmountRow } from '../../ui/AmountRow';
import { Card, RowGroup, Section } from '../../ui/Card';
import { DateRangePicker } from '../../ui/form/DateRangePicker';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useCounterCash } from './queries';

export function CounterCashScreen({ branchId }: { branchId?: string }): ReactElement {
  const { branches } = useStore().store;
  const branch = branches.find(({ id }) => id === branchId) ?? branches[0];
  const today = useFormat().today();
  const yesterday = addDays(today, -1);
  const presets = [
    { label: 'Today', from: today, to: today },
    { label: 'Yesterday', from: yesterday, to: yesterday },
  ];
  const [range, setRange] = useState({ from: today, to: today });

  return (
    <Screen
      title="Cash at the counter"
      subtitle={branch?.name}
      toolbar={<DateRangePicker presets={presets} value={range} max={today} onChange={setRange} />}
    >
      <Loaded query={useCounterCash(branch?.id, range)}>
        {({ takenIn, paidOut, entries }) => (
          <>
            <Card>
              <Stack gap="sm">
                <AmountRow label="Taken in" amount={takenIn} />
                <AmountRow label="Paid out" amount={paidOut} />
                <AmountRow label="Added to the drawer" amount={takenIn - paidOut} total />
              </Stack>
              <Text size="small" muted>
                This leaves out your float, your till's own sales and what riders hand in.
              </Text>
            </Card>
            <EntryList entries={entries} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function EntryList({ entries }: Pick<CounterCash, 'entries'>): ReactElement {
  const go = useGo();
  const format = useFormat();
  const isTruncated = entries.length === MAX_LISTED_COLLECTIONS;
  return (
    <Section title={isTruncated ? `Latest ${MAX_LISTED_COLLECTIONS} in and out` : 'In and out'}>
      <RowGroup>
        {entries.length === 0 && (
          <ListRow
            title="No cash yet"
            subtitle="Cash that staff take or pay back in the shop is listed here."
          />
        )}
        {entries.map(({ id, orderId, orderNumber, amount, userName, at }) => (
          <ListRow
            key={id}
            title={orderId ? `Order #${orderNumber}` : "A customer's wallet"}
            subtitle={`${format.moment(at)} · ${userName}`}
            trailing={
              <Text bold figures>
                {format.money(amount)}
              </Text>
            }
            onPress={orderId ? () => go.to('Order', { orderId }) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
