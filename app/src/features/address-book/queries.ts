import { addressBookApi, type SavedAddress } from '@grocer/core/address-book/api';
import { useStore } from '../../data/current-store';
import { type Action, useAction } from '../../data/use-action';
import { type Query, useQuery } from '../../data/use-query';
import { useDeviceDestination } from './use-device-destination';

/** The first address is the current one. A guest has none. */
export function useSavedAddresses(): Query<SavedAddress[]> {
  const isGuest = useStore().userId === null;
  const query = useQuery(addressBookApi.list, isGuest ? null : {}, { refetchOn: ['address-book'] });
  return { ...query, data: isGuest ? [] : query.data?.items };
}

/** Also clears the device's destination, which would otherwise override the address. */
export function useSetCurrentAddress(): Action<typeof addressBookApi.setCurrent> {
  const setCurrentAddress = useAction(addressBookApi.setCurrent, ['address-book']);
  const [, updateDestination] = useDeviceDestination();
  return async (address) => {
    const savedAddress = await setCurrentAddress(address);
    await updateDestination(() => ({}));
    return savedAddress;
  };
}

export function useUpdateAddress(): Action<typeof addressBookApi.update> {
  return useAction(addressBookApi.update, ['address-book']);
}

export function useDeleteAddress(): Action<typeof addressBookApi.delete> {
  return useAction(addressBookApi.delete, ['address-book']);
}
