import { toHttpRequest } from '@grocer/core/request';
import { tillsApi } from '@grocer/core/tills/api';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../data/current-store';
import { useBranchOptions } from '../../data/use-branch-options';
import { usePorts } from '../../ports/ports';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/form/Field';
import { FormSheet } from '../../ui/form/FormSheet';
import { ChipsField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useCreateTillKey } from './queries';

export function NewTillKeySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { branchOptions, hasSeveralBranches } = useBranchOptions();
  const createKey = useCreateTillKey();
  const [secret, setSecret] = useState<string>();
  const form = useForm({
    schema: tillsApi.createKey.input,
    defaults: { name: '', branchId: undefined },
    onSubmit: async (fields) => setSecret((await createKey(fields)).secret),
  });

  if (secret) return <SecretSheet secret={secret} onClose={onClose} />;
  return (
    <FormSheet title="Connect a till" form={form} submit={{ label: 'Create key' }} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="Front till"
        hint="Shown in stock history beside its sales."
        autoFocus
      />
      {hasSeveralBranches && (
        <ChipsField form={form} name="branchId" label="Branch" options={branchOptions} />
      )}
    </FormSheet>
  );
}

function SecretSheet({ secret, onClose }: { secret: string; onClose: () => void }): ReactElement {
  const { serverUrl } = usePorts();
  const { path } = toHttpRequest(tillsApi.applyBatch, {}, { storeId: useStore().store.id });
  return (
    <Sheet title="Your till's key" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Banner
        title="Copy the key now"
        detail="It isn't shown again. Give it, with the address, to whoever looks after your till."
      />
      <Field label="Key">
        <Card pad="md">
          <Text size="small" selectable>
            {secret}
          </Text>
        </Card>
      </Field>
      <Field label="Address">
        <Card pad="md">
          <Text size="small" selectable>
            {serverUrl + path}
          </Text>
        </Card>
      </Field>
    </Sheet>
  );
}
