import type { Place } from '@grocer/core/addresses/point';
import { useStore } from '../../data/current-store';
import { useSaved } from '../../data/use-saved';

interface DeviceDestination {
  collectionBranchId?: string;
  /** An address given before sign-in. It remains after sign-in, until an address is saved to the account. */
  guestAddress?: Place;
}

/** The choices that are kept on the device. Each overrides the account's current address. */
export function useDeviceDestination(): ReturnType<typeof useSaved<DeviceDestination>> {
  return useSaved<DeviceDestination>(`destination:${useStore().store.id}`, {});
}

export function useSetCollectionBranch(): (collectionBranchId: string) => Promise<void> {
  const [, updateDestination] = useDeviceDestination();
  return (collectionBranchId) => updateDestination((destination) => ({ ...destination, collectionBranchId }));
}
