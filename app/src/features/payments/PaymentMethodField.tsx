import {
  CARD_UNAVAILABLE_MESSAGE,
  isWithinHoldLifetime,
  MAX_CARD_LEAD_DAYS,
} from '@grocer/core/cards/charge';
import type { Money } from '@grocer/core/money';
import type { Fulfilment } from '@grocer/core/orders/fulfilment';
import type { PaymentMethod } from '@grocer/core/payments/api';
import { getPaymentLabel, isAccountRequired } from '@grocer/core/payments/method-rules';
import { type ReactElement, useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useNow } from '../../data/use-now';
import { Banner } from '../../ui/Banner';
import { RowGroup, Section } from '../../ui/Card';
import { type FieldProps, useField } from '../../ui/form/use-field';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { usePaymentMethods } from '../payment-methods/queries';
import { MethodOption } from './MethodOption';

interface PaymentMethodFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'form' | 'name'
> {
  total: Money;
  /** Undefined until a slot is selected. */
  slotEndsAt: string | undefined;
  fulfilment: Fulfilment;
  /** False for an order taken by phone. */
  hasAccount: boolean;
  /** The methods that the store's rules hide for this order. */
  hiddenMethodIds: string[];
}

/** The checkout's "Payment" section. The form holds the id of the selected method. */
export function PaymentMethodField<Values extends FieldValues>({
  form,
  name,
  total,
  slotEndsAt,
  fulfilment,
  hasAccount,
  hiddenMethodIds,
}: PaymentMethodFieldProps<Values>): ReactElement {
  const { value, onChange, error } = useField(form, name);
  const query = usePaymentMethods();
  const enabledMethods = (query.data?.items ?? [])
    .filter((method) => method.enabled && (hasAccount || !isAccountRequired(method.kind)))
    .filter((method) => !hiddenMethodIds.includes(method.id))
    .map((method) => ({ ...method, label: getPaymentLabel(method, fulfilment) }));
  const cardNotice = getCardNotice(enabledMethods, slotEndsAt, useNow());
  const methods = enabledMethods.filter((method) => method.kind !== 'card' || !cardNotice);
  const firstMethodId = methods[0]?.id;
  const isValueOffered = methods.some((method) => method.id === value);

  // A method that is no longer offered is cleared, not replaced, so that the customer chooses the next one.
  useEffect(() => {
    if (firstMethodId && !isValueOffered && value !== '') onChange(value === undefined ? firstMethodId : '');
  }, [firstMethodId, isValueOffered, value, onChange]);

  return (
    <Section title="Payment">
      {cardNotice && <Banner title={cardNotice} />}
      <Loaded query={query} skeleton={<Skeleton rows={2} height={64} />}>
        {() =>
          methods.length === 0 ? (
            <Banner tone="red" title="There's no way to pay right now" detail="Please contact the shop." />
          ) : (
            <Stack role="radiogroup" aria-label="Payment method">
              <RowGroup>
                {methods.map((method) => (
                  <MethodOption
                    key={method.id}
                    method={method}
                    total={total}
                    selected={method.id === value}
                    onSelect={() => onChange(method.id)}
                  />
                ))}
              </RowGroup>
            </Stack>
          )
        }
      </Loaded>
      {error && error !== cardNotice ? <Banner tone="red" title={error} /> : null}
    </Section>
  );
}

/** Returns why an enabled card method is not offered, or undefined if there is nothing to explain. */
function getCardNotice(
  methods: PaymentMethod[],
  slotEndsAt: string | undefined,
  now: Date,
): string | undefined {
  const card = methods.find((method) => method.kind === 'card');
  if (!card) return undefined;
  if (!card.available) return CARD_UNAVAILABLE_MESSAGE;
  if (!slotEndsAt || isWithinHoldLifetime(new Date(slotEndsAt), now)) return undefined;
  return `Card is only for orders due in the next ${MAX_CARD_LEAD_DAYS} days.`;
}
