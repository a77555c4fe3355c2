import { OWNERS } from '@grocer/core/team/roles';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Percent from 'lucide-react-native/icons/percent';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    BillingSettings: undefined;
    AccountsExport: undefined;
  }
}

export const billing: Feature = {
  screens: [
    {
      name: 'BillingSettings',
      title: 'Tax and receipts',
      path: 'tax',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Money',
        icon: Percent,
        hint: 'Tax rates, extra weight and business details',
      },
      load: async () => (await import('./BillingSettingsScreen')).BillingSettingsScreen,
    },
    {
      name: 'AccountsExport',
      title: "Accountant's export",
      path: 'accounts-export',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Money',
        icon: FileSpreadsheet,
        hint: 'Sales, tax and payments by day',
      },
      load: async () => (await import('./AccountsExportScreen')).AccountsExportScreen,
    },
  ],
};
