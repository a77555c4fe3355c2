import { deliveryAddress } from '@grocer/core/checkout/order-details';
import type { ReactElement } from 'react';
import { FormSheet } from '../../ui/form/FormSheet';
import { useForm } from '../../ui/form/use-form';
import { AddressField } from '../addresses/AddressField';
import { CollectionSection } from './CollectionSection';
import { useDeviceDestination } from './use-device-destination';

const guestAddressSchema = deliveryAddress.omit({ doorNote: true });

export function GuestAddressSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [destination, updateDestination] = useDeviceDestination();
  const form = useForm({
    schema: guestAddressSchema,
    defaults: destination?.guestAddress ?? { address: '' },
    onSubmit: (guestAddress) => updateDestination(() => ({ guestAddress })).then(onClose),
  });

  return (
    <FormSheet title="Deliver to" form={form} submit={{ label: 'Check this address' }} onClose={onClose}>
      <AddressField
        form={form}
        name="address"
        label="Address"
        hint="See your delivery fee and times. No account needed."
      />
      <CollectionSection onSelected={onClose} />
    </FormSheet>
  );
}
