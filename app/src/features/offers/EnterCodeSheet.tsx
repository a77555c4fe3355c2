import { offersApi } from '@grocer/core/offers/api';
import type { CodeTerms } from '@grocer/core/offers/discount-code';
import type { ReactElement } from 'react';
import { useApi } from '../../data/use-api';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';

export function EnterCodeSheet({
  isPhoneOrder,
  onApply,
  onClose,
}: {
  isPhoneOrder: boolean | undefined;
  onApply: (terms: CodeTerms) => void;
  onClose: () => void;
}): ReactElement {
  const call = useApi();
  const form = useForm({
    schema: offersApi.checkCode.input,
    defaults: { discountCode: '' },
    async onSubmit(values) {
      const terms = await call(offersApi.checkCode, { ...values, isPhoneOrder });
      onClose();
      onApply(terms);
    },
  });
  return (
    <FormSheet title="Add a discount code" form={form} submit={{ label: 'Apply code' }} onClose={onClose}>
      <TextField
        form={form}
        name="discountCode"
        label="Discount code"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
