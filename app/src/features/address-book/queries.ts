import { addressBookApi, type SavedAddress } from '@grocer/core/address-book/api';
import { useStore } from '../../data/current-store';
import { type Action, useAction } from '../../data/use-action';
import { type Query, useQuery } from '../../data/use-query';

/** The first address is the current one. A guest has none. */
export function useSavedAddresses(): Query<SavedAddress[]> {
  const isGuest = useStore().userId === null;
  const query = useQuery(addressBookApi.list, isGuest ? null : {}, { refetchOn: ['address-book'] });
  return { ...query, data: isGuest ? [] : query.data?.items };
}

export function useSetCurrentAddress(): Action<typeof addressBookApi.setCurrent> {
  return useAction(addressBookApi.setCurrent, ['address-book']);
}

export function useUpdateAddress(): Action<typeof addressBookApi.update> {
  return useAction(addressBookApi.update, ['address-book']);
}

export function useDeleteAddress(): Action<typeof addressBookApi.delete> {
  return useAction(addressBookApi.delete, ['address-book']);
}
