import { addressBookApi, type SavedAddress } from '@grocer/core/address-book/api';
import type { ReactElement } from 'react';
import { ConfirmButton } from '../../ui/Confirm';
import { FormSheet } from '../../ui/form/FormSheet';
import { useForm } from '../../ui/form/use-form';
import { AddressField } from '../addresses/AddressField';
import { DoorNoteField } from './DoorNoteField';
import { useDeleteAddress, useSetCurrentAddress, useUpdateAddress } from './queries';

interface AddressFormSheetProps {
  /** The address to edit. Without it, the form adds one. */
  address?: SavedAddress;
  onClose: () => void;
}

export function AddressFormSheet({ address, onClose }: AddressFormSheetProps): ReactElement {
  const setCurrentAddress = useSetCurrentAddress();
  const updateAddress = useUpdateAddress();
  const deleteAddress = useDeleteAddress();
  const form = useForm({
    schema: addressBookApi.setCurrent.input,
    defaults: address ?? { address: '', doorNote: '' },
    async onSubmit(values) {
      await (address ? updateAddress({ ...values, addressId: address.id }) : setCurrentAddress(values));
      onClose();
    },
  });

  return (
    <FormSheet
      title={address ? 'Edit address' : 'New address'}
      form={form}
      submit={{ label: 'Save address' }}
      onClose={onClose}
    >
      <AddressField form={form} name="address" label="Address" />
      <DoorNoteField form={form} name="doorNote" />
      {address && (
        <ConfirmButton
          label="Delete address"
          question="Delete this address?"
          consequence="Orders you have already placed will still go there."
          onPress={() => deleteAddress({ addressId: address.id }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
