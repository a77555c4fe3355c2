import { authApi } from '@grocer/core/auth/api';
import type { ReactElement } from 'react';
import { useAccount } from '../../data/current-store';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { useUpdateAccount } from './queries';

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const updateAccount = useUpdateAccount();
  const form = useForm({
    schema: authApi.updateAccount.input,
    defaults: { name: useAccount().account.name },
    onSubmit: (values) => updateAccount(values).then(onClose),
  });
  return (
    <FormSheet title="Your name" form={form} submit={{ label: 'Save' }} onClose={onClose}>
      <TextField form={form} name="name" label="Name" autoComplete="name" autoFocus />
    </FormSheet>
  );
}
