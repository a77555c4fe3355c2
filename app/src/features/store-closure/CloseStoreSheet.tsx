import { storeClosureApi } from '@grocer/core/store-closure/api';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';
import { useCloseStore } from './queries';

export function CloseStoreSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { store } = useStore();
  const closeStore = useCloseStore();
  const form = useForm({
    schema: storeClosureApi.close.input,
    defaults: { code: '' },
    async onSubmit(values) {
      await closeStore(values);
      onClose();
    },
  });
  return (
    <FormSheet
      title={`Close ${store.name}?`}
      form={form}
      submit={{ label: 'Close for good', kind: 'danger' }}
      onClose={onClose}
    >
      <Text muted>Your customers, staff and riders lose access at once. This can't be undone.</Text>
      <TextField
        form={form}
        name="code"
        label="Store code"
        hint={`Type ${store.code} to confirm.`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
