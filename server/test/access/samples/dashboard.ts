import { type Samples, staff } from '../sample';

export const samples: Samples = {
  getOverview: { who: staff, args: ({ branchId }) => ({ branchId }) },
  listStockAlerts: { who: staff, args: ({ branchId }) => ({ branchId }) },
  getSetupProgress: { who: staff },
};
