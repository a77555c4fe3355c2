import type { Place } from '@grocer/core/addresses/point';
import type { Branch } from '@grocer/core/stores/api';
import { useStore } from '../../data/current-store';
import { useSavedAddresses } from './queries';
import { useDeviceDestination } from './use-device-destination';

/** Where the shopper expects to get their next order. */
export interface Destination {
  /** Takes precedence over `address`. */
  collectionBranch: Branch | undefined;
  address: (Place & { doorNote?: string }) | undefined;
}

export function useCollectionBranches(): Branch[] {
  return useStore().store.branches.filter((branch) => branch.open && branch.offersCollection);
}

/** Undefined while it loads. */
export function useDestination(): Destination | undefined {
  const [deviceDestination] = useDeviceDestination();
  const savedAddresses = useSavedAddresses();
  const collectionBranches = useCollectionBranches();

  if (!deviceDestination || (!savedAddresses.data && !savedAddresses.error)) return undefined;
  const { collectionBranchId, guestAddress } = deviceDestination;
  // A saved copy of the guest's address is preferred, because it has the door note.
  const savedAddress = savedAddresses.data?.find(
    ({ address }) => !guestAddress || address === guestAddress.address,
  );
  return {
    collectionBranch: collectionBranches.find(({ id }) => id === collectionBranchId),
    address: savedAddress ?? guestAddress,
  };
}
