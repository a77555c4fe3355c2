import type { Order } from '@grocer/core/orders/order';
import { isOpen, isPicked } from '@grocer/core/orders/status';
import { isAwaitingCardPayment } from '@grocer/core/payments/payment-state';
import { pickingApi } from '@grocer/core/picking/api';
import { countPickedItems, isClaimed } from '@grocer/core/picking/walk';
import { plural } from '@grocer/core/words';
import Printer from 'lucide-react-native/icons/printer';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { usePrint } from '../../data/use-download';
import { useOpenOrderSheet } from '../../navigation/OrderSheetHost';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ClaimButton } from './ClaimButton';
import { describeProgress } from './describe-progress';
import { PackSheet } from './PackSheet';
import { UnpackBanner } from './UnpackBanner';

export function PickingSection({ order }: { order: Order }): ReactElement | null {
  const printSlip = usePrint(pickingApi.printPackingSlip);
  const openOrderSheet = useOpenOrderSheet();
  if (!isOpen(order.status) || isAwaitingCardPayment(order)) return null;

  const { bagCount, pickerName } = order;
  const canSetBags = order.status === 'ready' || (order.status === 'preparing' && !isClaimed(order));
  return (
    <Section title="Picking">
      <UnpackBanner order={order} />
      <RowGroup>
        {!isPicked(order.status) && (
          <ListRow
            title={describeProgress(countPickedItems(order.items))}
            subtitle={pickerName ?? 'Nobody is picking it yet'}
            leading={<IconTile icon={ShoppingBasket} />}
            trailing={<ClaimButton order={order} />}
          />
        )}
        {(isPicked(order.status) || bagCount !== null) && (
          <ListRow
            title={bagCount === null ? 'Bags not counted' : plural(bagCount, 'bag')}
            subtitle={pickerName === null ? undefined : `Picked by ${pickerName}`}
            leading={<IconTile icon={ShoppingBag} />}
            trailing={
              canSetBags && (
                <Button
                  label="Count bags"
                  kind="secondary"
                  writes
                  opensSheet
                  onPress={() => openOrderSheet(PackSheet, order)}
                />
              )
            }
          />
        )}
      </RowGroup>
      <Button
        label="Print packing slip"
        kind="secondary"
        icon={Printer}
        writes
        onPress={() => printSlip({ orderId: order.id })}
      />
    </Section>
  );
}
