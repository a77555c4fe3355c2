import type { SavedAddress } from '@grocer/core/address-book/api';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../ui/Button';
import type { Form } from '../../ui/form/use-form';
import { IconTile } from '../../ui/IconTile';
import { Sheet } from '../../ui/Sheet';
import { SplitRow } from '../../ui/SplitRow';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AddressList } from '../address-book/AddressList';
import { useSavedAddresses } from '../address-book/queries';
import { AddressField } from '../addresses/AddressField';
import type { CheckoutValues } from './checkout-values';

/** Fills the form's address from the address book, or takes a new one. */
export function SavedAddressField({ form }: { form: Form<CheckoutValues> }): ReactElement {
  const [address, lat] = useWatch({ control: form.control, name: ['address', 'lat'] });
  const hasSavedAddresses = Boolean(useSavedAddresses().data?.length);
  const [isNewAddress, setIsNewAddress] = useState(typeof lat !== 'number');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  /** Without `saved`, clears the fields for a new address. */
  function selectAddress(saved?: SavedAddress): void {
    const fields = {
      address: saved?.address ?? '',
      lat: saved?.lat,
      lng: saved?.lng,
      doorNote: saved?.doorNote ?? '',
    };
    form.reset({ ...form.getValues(), ...fields });
    setIsNewAddress(!saved);
    setIsSheetOpen(false);
  }

  return (
    <Stack gap="sm">
      {isNewAddress ? (
        <AddressField form={form} name="address" label="Address" />
      ) : (
        <Row gap="md">
          <IconTile icon={MapPin} />
          <SplitRow
            fill
            trailing={
              <Button label="Change" kind="secondary" opensSheet onPress={() => setIsSheetOpen(true)} />
            }
          >
            <Text bold>{address}</Text>
          </SplitRow>
        </Row>
      )}
      {isNewAddress && hasSavedAddresses && (
        <Button
          label="Use a saved address"
          kind="secondary"
          opensSheet
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet title="Deliver to" onClose={() => setIsSheetOpen(false)}>
          <AddressList currentAddress={address} onSelect={selectAddress} onAdd={selectAddress} />
        </Sheet>
      )}
    </Stack>
  );
}
