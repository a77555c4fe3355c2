import type { Order } from '@grocer/core/orders/order';
import { getManualSettlement } from '@grocer/core/payments/manual-settlement';
import { getRefundableAmount, getWriteOffAmount } from '@grocer/core/payments/payment-state';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { Button } from '../../ui/Button';
import { useRecordPayment, useRecordRepayment } from './queries';
import { RefundSheet } from './RefundSheet';
import { SettlementSheet } from './SettlementSheet';
import { WriteOffButton } from './WriteOffButton';
import { WriteOffSheet } from './WriteOffSheet';

/** What staff can do with an order's money. */
export function PaymentActions({ order }: { order: Order }): ReactElement {
  const recordPayment = useRecordPayment();
  const recordRepayment = useRecordRepayment();
  const [sheet, setSheet] = useState<'payment' | 'writeOff' | 'repayment' | 'refund'>();
  const closeSheet = (): void => setSheet(undefined);
  const { due, toRepay } = getManualSettlement(order);
  const isCash = order.paymentKind === 'cod';

  return (
    <>
      {due > 0 && (
        <Button label="Mark paid" kind="soft" writes opensSheet onPress={() => setSheet('payment')} />
      )}
      {getWriteOffAmount(order) > 0 && <WriteOffButton order={order} onPress={() => setSheet('writeOff')} />}
      {toRepay > 0 && (
        <Button label="Mark repaid" kind="soft" writes opensSheet onPress={() => setSheet('repayment')} />
      )}
      {getRefundableAmount(order) > 0 && (
        <Button
          label="Refund"
          kind="secondary"
          icon={Undo}
          writes
          opensSheet
          onPress={() => setSheet('refund')}
        />
      )}
      {sheet === 'payment' && (
        <SettlementSheet
          title="Mark paid"
          label="Amount received"
          defaults={{ amount: due, isCash }}
          onSubmit={(values) => recordPayment({ ...values, orderId: order.id })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'writeOff' && <WriteOffSheet order={order} onClose={closeSheet} />}
      {sheet === 'repayment' && (
        <SettlementSheet
          title="Mark repaid"
          label="Amount paid back"
          defaults={{ amount: toRepay, isCash }}
          onSubmit={(values) => recordRepayment({ ...values, orderId: order.id })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'refund' && <RefundSheet order={order} onClose={closeSheet} />}
    </>
  );
}
