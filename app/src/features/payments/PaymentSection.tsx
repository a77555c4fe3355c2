import type { Order } from '@grocer/core/orders/order';
import type { LedgerEntry } from '@grocer/core/payments/api';
import type { LedgerKind } from '@grocer/core/payments/ledger';
import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '../../data/use-format';
import { AmountRow } from '../../ui/AmountRow';
import { Banner } from '../../ui/Banner';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { METHOD_ICONS } from '../payment-methods/method-icons';
import { ReceiptLinks } from '../receipts/ReceiptLinks';
import { useLedger } from './queries';

const ENTRY_LABELS: Record<LedgerKind, string> = {
  held: 'Held on the card',
  released: 'Hold released',
  captured: 'Charged',
  collected: 'Received',
  refunded: 'Paid back',
  capture_failed: 'Charge failed',
  refund_failed: 'Refund failed',
  charged_back: 'Taken back by the bank',
  chargeback_reversed: 'Returned by the bank',
};

/** An order's payment method, ledger, balance and receipts. `children` are the viewer's actions. */
export function PaymentSection({ order, children }: { order: Order; children?: ReactNode }): ReactElement {
  const format = useFormat();
  const { due, toRepay, chargedBack } = order;
  return (
    <Section title="Payment">
      {chargedBack > 0 && (
        <Banner
          tone="red"
          title="This card payment was disputed"
          detail={`The bank took ${format.money(chargedBack)} back from the shop, so the order can't be refunded.`}
        />
      )}
      <Loaded query={useLedger(order.id)} skeleton={<Skeleton rows={1} />}>
        {({ items }) => (
          <RowGroup>
            <ListRow
              title={order.paymentLabel}
              leading={<IconTile icon={METHOD_ICONS[order.paymentKind]} />}
            />
            {items.map((entry) => (
              <EntryRow key={entry.id} order={order} entry={entry} />
            ))}
            {due + toRepay > 0 && (
              <Stack pad="lg">
                <AmountRow
                  label={due > 0 ? 'Still to pay' : 'To be paid back'}
                  amount={due + toRepay}
                  total
                />
              </Stack>
            )}
          </RowGroup>
        )}
      </Loaded>
      {order.receiptNumber !== null && <ReceiptLinks orderId={order.id} />}
      {children}
    </Section>
  );
}

function EntryRow({ order, entry }: { order: Order; entry: LedgerEntry }): ReactElement {
  const format = useFormat();
  const time = format.moment(entry.at);
  const isHold = entry.kind === 'held' || entry.kind === 'released';
  return (
    <ListRow
      title={ENTRY_LABELS[entry.kind]}
      subtitle={entry.paymentKind === order.paymentKind ? time : `${time} · ${entry.paymentLabel}`}
      trailing={
        <Text figures muted={isHold}>
          {format.money(entry.amount)}
        </Text>
      }
    />
  );
}
