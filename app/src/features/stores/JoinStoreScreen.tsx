import { storesApi } from '@grocer/core/stores/api';
import type { ReactElement } from 'react';
import { useAccount } from '../../data/current-store';
import { Card } from '../../ui/Card';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/Screen';
import { useJoinStore } from './queries';

export function JoinStoreScreen(): ReactElement {
  const { openStore } = useAccount();
  const joinStore = useJoinStore();
  const form = useForm({
    schema: storesApi.join.input,
    defaults: { code: '' },
    onSubmit: async (values) => openStore((await joinStore(values)).id),
  });

  return (
    <Screen title="Shop at a store">
      <Card gap="lg">
        <TextField
          form={form}
          name="code"
          label="Store code"
          hint="Six letters and digits. Ask the shop for theirs."
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
        />
        <SubmitButton form={form} label="Open the shop" />
      </Card>
    </Screen>
  );
}
