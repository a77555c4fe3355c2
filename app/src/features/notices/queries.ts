import { noticesApi, type PushStatus, type UnseenOrders } from '@grocer/core/notices/api';
import { type Action, useAction } from '../../data/use-action';
import { type Query, useQuery } from '../../data/use-query';

export function useUnseenOrders(): Query<UnseenOrders> {
  return useQuery(noticesApi.countUnseenOrders, {}, { refetchOn: ['orders', 'unseen-orders'] });
}

export function useMarkOrdersSeen(): Action<typeof noticesApi.markOrdersSeen> {
  return useAction(noticesApi.markOrdersSeen, ['unseen-orders']);
}

export function usePushStatus(): Query<PushStatus> {
  return useQuery(noticesApi.getPushStatus, {}, { refetchOn: ['device-token'] });
}

export function useRegisterDevice(): Action<typeof noticesApi.registerDevice> {
  return useAction(noticesApi.registerDevice, ['device-token']);
}

export function useUnregisterDevice(): Action<typeof noticesApi.unregisterDevice> {
  return useAction(noticesApi.unregisterDevice, ['device-token']);
}
