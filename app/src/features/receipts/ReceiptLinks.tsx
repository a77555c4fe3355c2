import { getReceiptTitle } from '@grocer/core/receipts/receipt';
import FileMinus from 'lucide-react-native/icons/file-minus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import { useReceipts } from './queries';

export function ReceiptLinks({ orderId }: { orderId: string }): ReactElement {
  const go = useGo();
  const format = useFormat();
  return (
    <Loaded query={useReceipts(orderId)} skeleton={<Skeleton rows={1} />}>
      {({ items }) => (
        <RowGroup>
          {items.map((receipt) => (
            <ListRow
              key={receipt.id}
              title={getReceiptTitle(receipt)}
              subtitle={`${format.money(receipt.total)} · ${receipt.reason || format.moment(receipt.issuedAt)}`}
              leading={<IconTile icon={receipt.kind === 'receipt' ? ReceiptText : FileMinus} />}
              onPress={() => go.to('Receipt', { orderId, receiptId: receipt.id })}
            />
          ))}
        </RowGroup>
      )}
    </Loaded>
  );
}
