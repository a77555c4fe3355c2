import type { SavedAddress } from '@grocer/core/address-book/api';
import { type ReactElement, useState } from 'react';
import { Sheet } from '../../ui/Sheet';
import { useTask } from '../../ui/use-task';
import { AddressFormSheet } from './AddressFormSheet';
import { AddressList } from './AddressList';
import { useSavedAddresses, useSetCurrentAddress } from './queries';

export function CurrentAddressSheet({ onClose }: { onClose: () => void }): ReactElement {
  const addresses = useSavedAddresses().data;
  const setCurrentAddress = useSetCurrentAddress();
  const [isAdding, setIsAdding] = useState(addresses?.length === 0);
  const [selectAddress] = useTask((address: SavedAddress) => setCurrentAddress(address).then(onClose));

  if (isAdding) return <AddressFormSheet onClose={onClose} />;
  return (
    <Sheet title="Deliver to" onClose={onClose}>
      <AddressList
        currentAddress={addresses?.[0]?.address}
        onSelect={selectAddress}
        onAdd={() => setIsAdding(true)}
      />
    </Sheet>
  );
}
