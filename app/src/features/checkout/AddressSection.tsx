import type { SavedAddress } from '@grocer/core/address-book/api';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import type { Form } from '../../ui/form/use-form';
import { IconTile } from '../../ui/IconTile';
import { Sheet } from '../../ui/Sheet';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AddressList } from '../address-book/AddressList';
import { DoorNoteField } from '../address-book/DoorNoteField';
import { useSavedAddresses } from '../address-book/queries';
import { AddressField } from '../addresses/AddressField';
import type { CheckoutValues } from './checkout-values';

interface AddressSectionProps {
  form: Form<CheckoutValues>;
  refusalMessage: string | undefined;
}

export function AddressSection({ form, refusalMessage }: AddressSectionProps): ReactElement {
  const address = useWatch({ control: form.control, name: 'address' });
  const hasSavedAddresses = Boolean(useSavedAddresses().data?.length);
  const [isNewAddress, setIsNewAddress] = useState(address === '');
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
    <Section title="Deliver to">
      <Card gap="lg">
        {isNewAddress ? (
          <AddressField form={form} name="address" label="Address" />
        ) : (
          <Row gap="md">
            <IconTile icon={MapPin} />
            <Stack fill>
              <Text bold>{address}</Text>
            </Stack>
            <Button label="Change" kind="secondary" onPress={() => setIsSheetOpen(true)} />
          </Row>
        )}
        {refusalMessage !== undefined && <Banner tone="red" icon={MapPinOff} title={refusalMessage} />}
        <DoorNoteField form={form} name="doorNote" />
        {isNewAddress && hasSavedAddresses && (
          <Button label="Use a saved address" kind="secondary" onPress={() => setIsSheetOpen(true)} />
        )}
      </Card>
      {isSheetOpen && (
        <Sheet title="Deliver to" onClose={() => setIsSheetOpen(false)}>
          <AddressList currentAddress={address} onSelect={selectAddress} onAdd={selectAddress} />
        </Sheet>
      )}
    </Section>
  );
}
