import type { SavedAddress } from '@grocer/core/address-book/api';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { AddressFormSheet } from './AddressFormSheet';
import { AddressList } from './AddressList';
import { useSavedAddresses } from './queries';

export function AddressBookScreen(): ReactElement {
  const addresses = useSavedAddresses().data;
  const [isAdding, setIsAdding] = useState(false);
  const [editedAddress, setEditedAddress] = useState<SavedAddress>();

  return (
    <Screen title="Addresses">
      {addresses?.length === 0 ? (
        <EmptyState
          icon={MapPin}
          title="No saved addresses"
          detail="Save one to see your delivery times, and to check out faster."
          action={<Button label="Add an address" opensSheet onPress={() => setIsAdding(true)} />}
        />
      ) : (
        <AddressList
          opensSheet
          currentAddress={addresses?.[0]?.address}
          onSelect={setEditedAddress}
          onAdd={() => setIsAdding(true)}
        />
      )}
      {isAdding && <AddressFormSheet onClose={() => setIsAdding(false)} />}
      {editedAddress && (
        <AddressFormSheet address={editedAddress} onClose={() => setEditedAddress(undefined)} />
      )}
    </Screen>
  );
}
