import type { SavedAddress } from '@grocer/core/address-book/api';
import { type ReactElement, useState } from 'react';
import { Sheet } from '../../ui/Sheet';
import { useTask } from '../../ui/use-task';
import { AddressFormSheet } from './AddressFormSheet';
import { AddressList } from './AddressList';
import { CollectionSection } from './CollectionSection';
import { useSavedAddresses, useSetCurrentAddress } from './queries';
import { useCollectionBranches, useDestination } from './use-destination';

export function CurrentAddressSheet({ onClose }: { onClose: () => void }): ReactElement {
  const addresses = useSavedAddresses().data;
  const destination = useDestination();
  const collectionBranches = useCollectionBranches();
  const setCurrentAddress = useSetCurrentAddress();
  const [isAdding, setIsAdding] = useState(addresses?.length === 0 && collectionBranches.length === 0);
  const [selectAddress] = useTask((address: SavedAddress) => setCurrentAddress(address).then(onClose));

  if (isAdding) return <AddressFormSheet onClose={onClose} />;
  return (
    <Sheet title="Deliver to" onClose={onClose}>
      <AddressList
        currentAddress={destination?.collectionBranch ? undefined : destination?.address?.address}
        onSelect={selectAddress}
        onAdd={() => setIsAdding(true)}
      />
      <CollectionSection onSelected={onClose} />
    </Sheet>
  );
}
