import { receiptsApi } from '@grocer/core/receipts/api';
import { getReceiptTitle, type Receipt } from '@grocer/core/receipts/receipt';
import { getReceiptSections, type ReceiptSection } from '@grocer/core/receipts/receipt-sections';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { usePrint } from '../../data/use-download';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ErrorState, Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useReceipts } from './queries';

export interface ReceiptParams {
  orderId: string;
  receiptId: string;
}

export function ReceiptScreen({ orderId, receiptId }: ReceiptParams): ReactElement {
  const printReceipt = usePrint(receiptsApi.print);
  const query = useReceipts(orderId);
  const receipt = query.data?.items.find(({ id }) => id === receiptId);
  return (
    <Screen
      title={receipt ? getReceiptTitle(receipt) : 'Receipt'}
      footer={
        receipt && (
          <Button label="Print" icon={Printer} writes onPress={() => printReceipt({ orderId, receiptId })} />
        )
      }
    >
      <Loaded query={query}>
        {() =>
          receipt ? (
            <ReceiptCard receipt={receipt} />
          ) : (
            <ErrorState detail="We couldn't find that receipt." onRetry={query.refetch} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function ReceiptCard({ receipt }: { receipt: Receipt }): ReactElement {
  const { store } = useStore();
  const sections = getReceiptSections(receipt, useFormat().money);
  return (
    <RowGroup>
      <Stack pad="xl" gap="xs">
        <Text size="title" align="center">
          {store.name}
        </Text>
        {receipt.sellerDetails !== '' && (
          <Text size="small" muted align="center">
            {receipt.sellerDetails}
          </Text>
        )}
      </Stack>
      {sections.map((section) => (
        <SectionRows key={section.name} {...section} />
      ))}
    </RowGroup>
  );
}

function SectionRows({ name, rows }: ReceiptSection): ReactElement {
  const isDetails = name === 'Details';
  const size = name === 'Items' ? 'body' : 'small';
  return (
    <Stack pad="lg" gap="sm" role="group" aria-label={name}>
      {rows.map(({ label, value, bold }, index) => (
        <Row key={index} gap="lg" justify="space-between" align="flex-start">
          <Text size={size} bold={bold} muted={name !== 'Items'} figures={isDetails}>
            {label}
          </Text>
          <Text size={size} bold={bold} figures={!isDetails} align="right">
            {value}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
