import { billingApi } from '@grocer/core/billing/api';
import { type Action, useAction } from '../../data/use-action';

export function useUpdateBillingSettings(): Action<typeof billingApi.updateSettings> {
  return useAction(billingApi.updateSettings, ['store']);
}
