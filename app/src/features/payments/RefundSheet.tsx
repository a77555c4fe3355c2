import { sumLineTotals } from '@grocer/core/billing/bill-line';
import { creditQuantity } from '@grocer/core/billing/credit-lines';
import type { Order } from '@grocer/core/orders/order';
import { paymentsApi } from '@grocer/core/payments/api';
import { isRefundedAutomatically } from '@grocer/core/payments/method-rules';
import { getRefundableAmount } from '@grocer/core/payments/payment-state';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { showDone } from '../../data/toast';
import { useFormat } from '../../data/use-format';
import { Banner } from '../../ui/Banner';
import { Chips } from '../../ui/Chips';
import { FormSheet } from '../../ui/form/FormSheet';
import { MoneyField } from '../../ui/form/NumberField';
import { TextField } from '../../ui/form/TextField';
import { ToggleField } from '../../ui/form/ToggleField';
import { useForm } from '../../ui/form/use-form';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useRefundableLines, useRefundAllowance, useRefundOrder } from './queries';
import { RefundLinesField, type RefundValues } from './RefundLinesField';

const MODES = [
  { value: 'lines', label: 'Items' },
  { value: 'amount', label: 'An amount' },
] as const;

export function RefundSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const format = useFormat();
  const refundOrder = useRefundOrder();
  const linesQuery = useRefundableLines(order.id);
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>('lines');
  const allowance = useRefundAllowance(order) ?? Infinity;
  const refundableAmount = getRefundableAmount(order);
  const maxAmount = Math.min(refundableAmount, allowance);
  const form = useForm({
    // The form keeps both `lines` and `amount`, and submits only the field of the selected mode.
    schema: z
      .custom<RefundValues>()
      .transform((values): RefundValues => ({
        ...values,
        lines: undefined,
        amount: undefined,
        [mode]: values[mode],
      }))
      .pipe(paymentsApi.refund.input),
    defaults: { lines: [], amount: maxAmount, reason: '', isRepaidInCash: false },
    async onSubmit(values) {
      await refundOrder({ ...values, orderId: order.id });
      onClose();
      showDone('Refund recorded');
    },
  });
  const [selections, enteredAmount, isRepaidInCash] = useWatch({
    control: form.control,
    name: ['lines', 'amount', 'isRepaidInCash'],
  });
  const selectedLines = (linesQuery.data?.items ?? []).flatMap((line) => {
    const selection = selections?.find(({ itemId }) => itemId === line.itemId);
    return selection ? [creditQuantity(line, selection.qty)] : [];
  });
  const amount = mode === 'lines' ? sumLineTotals(selectedLines) : enteredAmount;
  // A refund first cancels what the customer still owes.
  const cashAmount = Math.max((amount || 0) - order.due, 0);

  return (
    <FormSheet
      title={`Refund order #${order.number}`}
      form={form}
      submit={{ label: amount ? `Refund ${format.money(amount)}` : 'Refund' }}
      onClose={onClose}
    >
      {allowance < refundableAmount && (
        <Banner
          title={
            allowance > 0 ? `You can refund up to ${format.money(allowance)}` : "You can't refund this order"
          }
          detail="An owner can refund the rest."
        />
      )}
      <Chips label="What to refund" options={MODES} value={mode} onChange={setMode} />
      {mode === 'lines' ? (
        <Loaded query={linesQuery} skeleton={<Skeleton rows={3} height={44} />}>
          {({ items }) => <RefundLinesField form={form} refundableLines={items} orderItems={order.items} />}
        </Loaded>
      ) : (
        <MoneyField form={form} name="amount" label="Amount" hint={`Up to ${format.money(maxAmount)}.`} />
      )}
      <TextField form={form} name="reason" label="Reason" hint="The customer sees it on the credit note." />
      {!isRefundedAutomatically(order.paymentKind) && (
        <ToggleField form={form} name="isRepaidInCash" label="Hand over the cash now" />
      )}
      <Text size="small" muted>
        {isRepaidInCash
          ? `Give the customer ${format.money(cashAmount)} from the drawer.`
          : describeRepayment(order)}{' '}
        Nothing is restocked.
      </Text>
    </FormSheet>
  );
}

function describeRepayment({ held, paymentKind }: Order): string {
  if (held > 0) return 'The card will be charged that much less.';
  if (isRefundedAutomatically(paymentKind)) return `It goes back to the customer's ${paymentKind}.`;
  return 'You pay it back later, then mark it repaid.';
}
