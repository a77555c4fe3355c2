import type { OrderTotals as Totals } from '@grocer/core/checkout/price-order';
import { getTotalRows } from '@grocer/core/checkout/total-rows';
import type { Order } from '@grocer/core/orders/order';
import { isPicked } from '@grocer/core/orders/status';
import { getRefundTotal, isBillFinal } from '@grocer/core/payments/payment-state';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { AmountRow } from '../../ui/AmountRow';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** The totals of a priced cart or of an order. It makes no request, so guests can see it. */
export function OrderTotals({ totals }: { totals: Totals | Order }): ReactElement {
  const format = useFormat();
  const order = 'status' in totals ? totals : undefined;
  const canChange = !order || !(isPicked(order.status) || isBillFinal(order));
  return (
    <Stack gap="sm">
      {getTotalRows(totals).map((row, index) => (
        <AmountRow key={index} {...row} />
      ))}
      {order && order.estimatedTotal !== order.total && (
        <AmountRow label="Estimate at checkout" amount={order.estimatedTotal} />
      )}
      {order && getRefundTotal(order) > 0 && <AmountRow label="Refunded" amount={-getRefundTotal(order)} />}
      {order && order.writtenOff > 0 && <AmountRow label="Written off" amount={-order.writtenOff} />}
      {canChange && totals.maxTotal > totals.total && (
        <Text size="small" muted>
          This is an estimate until everything is weighed. It will be {format.money(totals.maxTotal)} at most.
        </Text>
      )}
    </Stack>
  );
}
