import { owners, type Samples } from '../sample';

export const samples: Samples = {
  getReport: { who: owners, args: ({ branchId }) => ({ from: '2027-01-01', to: '2027-01-31', branchId }) },
};
