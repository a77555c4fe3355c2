import { privacyApi } from '@grocer/core/privacy/api';
import type { ReactElement } from 'react';
import { useAccount } from '../../data/current-store';
import { showDone } from '../../data/toast';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';
import { useDeleteAccount } from './queries';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { account } = useAccount();
  const deleteAccount = useDeleteAccount();
  const form = useForm({
    schema: privacyApi.deleteAccount.input,
    defaults: { email: '' },
    async onSubmit(values) {
      await deleteAccount(values);
      showDone('Your account has been deleted');
    },
  });
  return (
    <FormSheet
      title="Delete your account?"
      form={form}
      submit={{ label: 'Delete for good', kind: 'danger' }}
      onClose={onClose}
    >
      <Text muted>
        You'll be signed out everywhere, and lose your order history and receipts at every shop. This can't be
        undone.
      </Text>
      <TextField
        form={form}
        name="email"
        label="Your email"
        hint={`Type ${account.email} to confirm.`}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
