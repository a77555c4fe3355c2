import { paymentsApi } from '@grocer/core/payments/api';
import type { ReactElement } from 'react';
import { useQuery } from '../../data/use-query';
import { ChipsField } from '../../ui/form/SelectField';
import type { Form } from '../../ui/form/use-form';
import { Loaded } from '../../ui/Loaded';
import type { CheckoutValues } from './checkout-values';

export function PaymentChoice({ form }: { form: Form<CheckoutValues> }): ReactElement {
  return (
    <Loaded query={useQuery(paymentsApi.listMethods, {}, { refetchOn: ['payment-methods'] })}>
      {({ items }) => (
        <ChipsField
          form={form}
          name="paymentMethodId"
          label="Payment"
          options={items.filter(({ enabled }) => enabled).map(({ id, label }) => ({ value: id, label }))}
        />
      )}
    </Loaded>
  );
}
