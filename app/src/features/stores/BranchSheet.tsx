import { type Branch, storesApi } from '@grocer/core/stores/api';
import type { ReactElement } from 'react';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { ToggleField } from '../../ui/form/ToggleField';
import { useForm } from '../../ui/form/use-form';
import { AddressField } from '../addresses/AddressField';
import { useCreateBranch, useUpdateBranch } from './queries';

interface BranchSheetProps {
  /** Undefined for a new branch. */
  branch: Branch | undefined;
  onClose: () => void;
}

export function BranchSheet({ branch, onClose }: BranchSheetProps): ReactElement {
  const createBranch = useCreateBranch();
  const updateBranch = useUpdateBranch();
  const form = useForm({
    schema: storesApi.createBranch.input,
    defaults: branch ?? { name: '', address: '', open: true, offersCollection: false },
    async onSubmit(values) {
      await (branch ? updateBranch({ branchId: branch.id, ...values }) : createBranch(values));
      onClose();
    },
  });

  return (
    <FormSheet
      title={branch ? 'Edit branch' : 'New branch'}
      form={form}
      submit={{ label: 'Save' }}
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Branch name" autoCapitalize="words" autoFocus={!branch} />
      <AddressField form={form} name="address" label="Address" />
      <ToggleField
        form={form}
        name="open"
        label="Open for orders"
        hint="A closed branch takes no new orders, and keeps those it already has."
      />
      <ToggleField
        form={form}
        name="offersCollection"
        label="Customers can collect here"
        hint="Free, with no minimum order. Collections share this branch's time slots."
      />
    </FormSheet>
  );
}
