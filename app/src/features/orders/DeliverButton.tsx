import type { Money } from '@grocer/core/money';
import type { Order } from '@grocer/core/orders/order';
import { type ReactElement, useState } from 'react';
import { showDone } from '../../data/toast';
import { Button, type ButtonProps } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { CollectCashSheet } from './CollectCashSheet';
import { HANDOVER_LABELS } from './handover-labels';
import { PaymentDue } from './PaymentDue';
import { useAdvanceOrder } from './queries';

type DeliverButtonProps = { order: Order } & Pick<ButtonProps, 'kind' | 'large'>;

/** Always confirms, because the next order's button takes this one's position and a double tap would hit it. */
export function DeliverButton({ order, ...buttonProps }: DeliverButtonProps): ReactElement {
  const advanceOrder = useAdvanceOrder();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const labels = HANDOVER_LABELS[order.fulfilment];
  const isCashDue = order.paymentState === 'cod_due';

  async function deliverOrder(cashCollected?: Money): Promise<void> {
    await advanceOrder({ orderId: order.id, status: 'delivered', cashCollected });
    closeSheet();
    showDone(`#${order.number} ${labels.done}`);
  }

  return (
    <>
      <Button {...buttonProps} label={labels.button} writes onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && isCashDue && (
        <CollectCashSheet order={order} onSubmit={deliverOrder} onClose={closeSheet} />
      )}
      {isSheetOpen && !isCashDue && (
        <Sheet
          title={`${labels.title} #${order.number}`}
          onClose={closeSheet}
          footer={<Button label={labels.submit} large writes onPress={() => deliverOrder()} />}
        >
          <Text>
            {order.contactName}, {order.address ?? order.phone}
          </Text>
          <PaymentDue order={order} />
        </Sheet>
      )}
    </>
  );
}
