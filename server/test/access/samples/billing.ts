import { owners, type Samples } from '../sample';

export const samples: Samples = {
  updateSettings: { who: owners, args: () => ({ defaultTaxRate: 20 }) },
  exportAccounts: { who: owners, args: () => ({ from: '2027-01-01', to: '2027-01-31' }) },
};
