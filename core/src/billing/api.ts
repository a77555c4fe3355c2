import { z } from 'zod';
import { DAY } from '../clock';
import { download, endpoint } from '../endpoint';
import { calendarDate } from '../fields';
import { OWNERS } from '../team/roles';
import { billingSettings } from './settings';

const MAX_EXPORT_DAYS = 366;

export const billingApi = {
  updateSettings: endpoint({
    summary: 'Change the tax, weight margin and receipt settings. Orders already placed keep their tax',
    method: 'PATCH',
    path: '/stores/:storeId/billing-settings',
    access: OWNERS,
    input: billingSettings.partial(),
    output: billingSettings,
  }),
  exportAccounts: endpoint({
    summary: 'Export sales, tax and payments as CSV, by day, payment method and tax rate',
    method: 'GET',
    path: '/stores/:storeId/exports/accounts',
    access: OWNERS,
    expensive: true,
    input: z
      .object({ from: calendarDate, to: calendarDate })
      .refine(({ from, to }) => from <= to, { error: "The end can't be before the start.", path: ['to'] })
      .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < MAX_EXPORT_DAYS * DAY, {
        error: 'Export at most a year at a time.',
        path: ['to'],
      }),
    output: download,
  }),
};
