import type { GoodsOutcome } from '@grocer/core/doorstep/api';
import type { Order } from '@grocer/core/orders/order';
import type { PaymentKind } from '@grocer/core/payments/payment-state';
import { type ReactElement, useState } from 'react';
import { showDone } from '../../data/toast';
import { useFormat } from '../../data/use-format';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chips';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { GoodsRow } from './GoodsRow';
import { useReturnOrder } from './queries';

const REPAYMENT_PHRASES: Record<PaymentKind, string> = {
  card: 'goes back to their card',
  wallet: 'goes back to their wallet',
  cod: 'will be listed to repay',
  custom: 'will be listed to repay',
};

const OUTCOME_LABELS: Record<GoodsOutcome, string> = { restocked: 'Back on sale', wasted: 'Written off' };

export function ReturnSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const format = useFormat();
  const returnOrder = useReturnOrder();
  const [isWastedById, setIsWastedById] = useState<Record<string, boolean>>({});
  const getOutcome = (itemId: string): GoodsOutcome => (isWastedById[itemId] ? 'wasted' : 'restocked');
  const suppliedItems = order.items.filter(({ suppliedQty }) => suppliedQty > 0);
  const netPaid = order.paid - order.repaid;

  async function submitReturn(): Promise<void> {
    const lines = suppliedItems.map(({ id }) => ({ itemId: id, outcome: getOutcome(id) }));
    await returnOrder({ orderId: order.id, lines });
    onClose();
    showDone(`#${order.number} returned`);
  }

  return (
    <Sheet
      title={`Mark #${order.number} returned?`}
      onClose={onClose}
      footer={<Button label="Mark returned" kind="danger" writes onPress={submitReturn} />}
    >
      <Banner
        tone="neutral"
        title={
          netPaid > 0
            ? `${format.money(netPaid)} ${REPAYMENT_PHRASES[order.paymentKind]}`
            : 'The customer will owe nothing'
        }
        detail="Items go back on sale unless you mark them as waste. This can't be undone."
      />
      <Stack gap="sm">
        {suppliedItems.map((item) => (
          <Stack key={item.id} role="group" aria-label={item.name}>
            <GoodsRow goods={item} qty={item.suppliedQty} detail={OUTCOME_LABELS[getOutcome(item.id)]}>
              <Chip
                label="Waste"
                selected={getOutcome(item.id) === 'wasted'}
                onPress={() => setIsWastedById({ ...isWastedById, [item.id]: !isWastedById[item.id] })}
              />
            </GoodsRow>
          </Stack>
        ))}
      </Stack>
    </Sheet>
  );
}
