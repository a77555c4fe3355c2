import { dispatchApi, type DispatchSlot, type SlotKey } from '@grocer/core/dispatch/api';
import type { DispatchOrder } from '@grocer/core/dispatch/draft';
import type { Output } from '@grocer/core/endpoint';
import type { Page } from '@grocer/core/page';
import { type Action, useAction } from '../../data/use-action';
import { type Query, useQuery } from '../../data/use-query';

export function useDispatchSlots(): Query<Page<DispatchSlot>> {
  return useQuery(dispatchApi.listSlots, {}, { refetchOn: ['orders'] });
}

export function useSlotOrders({ slotId, slotStartsAt }: SlotKey): Query<Page<DispatchOrder>> {
  return useQuery(dispatchApi.listOrders, { slotId, slotStartsAt }, { refetchOn: ['orders'] });
}

export function useStartShift(): Action<typeof dispatchApi.startShift> {
  return useAction(dispatchApi.startShift, ['runs']);
}

export function useEndShift(): Action<typeof dispatchApi.endShift> {
  return useAction(dispatchApi.endShift, ['runs']);
}

export function useDraftRuns(): Action<typeof dispatchApi.draftRuns> {
  return useAction(dispatchApi.draftRuns);
}

export function useConfirmRuns(): Action<typeof dispatchApi.confirmRuns> {
  return useAction(dispatchApi.confirmRuns, ['orders']);
}

export function useRidingTimes(): Query<Output<typeof dispatchApi.getRidingTimes>> {
  return useQuery(dispatchApi.getRidingTimes, {}, { refetchOn: ['store'] });
}

export function useUpdateRidingTimes(): Action<typeof dispatchApi.updateRidingTimes> {
  return useAction(dispatchApi.updateRidingTimes, ['store']);
}
