import { billingApi } from '@grocer/core/billing/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { exportAccounts } from './export-accounts';
import { updateBillingSettings } from './update-settings';

export const billing: Feature = {
  routes: [
    route(billingApi.updateSettings, updateBillingSettings),
    route(billingApi.exportAccounts, exportAccounts),
  ],
};
