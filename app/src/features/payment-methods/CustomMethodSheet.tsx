import { type PaymentMethod, paymentsApi } from '@grocer/core/payments/api';
import type { ReactElement } from 'react';
import { ConfirmButton } from '../../ui/Confirm';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { useCreatePaymentMethod, useDeletePaymentMethod, useUpdatePaymentMethod } from './queries';

interface CustomMethodSheetProps {
  /** Undefined for a new method. */
  method: PaymentMethod | undefined;
  onClose: () => void;
}

export function CustomMethodSheet({ method, onClose }: CustomMethodSheetProps): ReactElement {
  const createMethod = useCreatePaymentMethod();
  const updateMethod = useUpdatePaymentMethod();
  const deleteMethod = useDeletePaymentMethod();
  const form = useForm({
    schema: paymentsApi.createMethod.input,
    defaults: { label: method?.label ?? '', instructions: method?.instructions ?? '' },
    async onSubmit(values) {
      await (method ? updateMethod({ ...values, methodId: method.id }) : createMethod(values));
      onClose();
    },
  });

  return (
    <FormSheet
      title={method ? 'Edit method' : 'New method'}
      form={form}
      submit={{ label: 'Save' }}
      onClose={onClose}
    >
      <TextField form={form} name="label" label="Name" placeholder="Bank transfer" autoFocus={!method} />
      <TextField
        form={form}
        name="instructions"
        label="Instructions"
        hint="Customers see these at checkout, and on their order until it's paid."
        multiline
      />
      {method && (
        <ConfirmButton
          label="Delete method"
          question={`Delete ${method.label}?`}
          consequence="Customers can no longer choose it. Orders that already use it stay as they are."
          onPress={() => deleteMethod({ methodId: method.id }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
