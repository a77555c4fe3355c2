import { doorstepApi, type PendingReturns, type Proof } from '@grocer/core/doorstep/api';
import useSWRImmutable from 'swr/immutable';
import { readDataUrl } from '../../data/read-data-url';
import { type Action, useAction } from '../../data/use-action';
import { useFetchFile } from '../../data/use-download';
import { type Query, useFreshQuery, useQuery } from '../../data/use-query';

export function useProof(orderId: string): Query<Proof> {
  return useQuery(doorstepApi.getProof, { orderId }, { refetchOn: ['orders', 'store'] });
}

/** The photo as a data URL. Its cache key has no endpoint path, so it is not persisted on the device. */
export function useProofPhoto(orderId: string, takenAt: string): Query<string> {
  const fetchPhoto = useFetchFile(doorstepApi.getPhoto);
  const response = useSWRImmutable<string, Error>(['proof-photo', orderId, takenAt], async () => {
    const { blob } = await fetchPhoto({ orderId });
    return readDataUrl(blob);
  });
  return useFreshQuery(response, undefined);
}

export function usePendingReturns(branchId: string | undefined): Query<PendingReturns> {
  return useQuery(doorstepApi.listPendingReturns, { branchId }, { refetchOn: ['orders'] });
}

export function useUploadProofPhoto(): Action<typeof doorstepApi.uploadPhoto> {
  return useAction(doorstepApi.uploadPhoto);
}

export function useRefuseItems(): Action<typeof doorstepApi.refuseItems> {
  return useAction(doorstepApi.refuseItems, ['orders']);
}

export function useFailAttempt(): Action<typeof doorstepApi.failAttempt> {
  return useAction(doorstepApi.failAttempt, ['orders', 'runs']);
}

export function useRebookOrder(): Action<typeof doorstepApi.rebook> {
  return useAction(doorstepApi.rebook, ['orders', 'delivery']);
}

export function useReturnOrder(): Action<typeof doorstepApi.returnOrder> {
  return useAction(doorstepApi.returnOrder, ['orders']);
}

export function useResolveRefusedItem(): Action<typeof doorstepApi.resolveRefusedItem> {
  return useAction(doorstepApi.resolveRefusedItem, ['orders']);
}
