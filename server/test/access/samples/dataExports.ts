import { owners, type Samples } from '../sample';

const getRange = () => ({ from: '2027-01-01', to: '2027-01-31' });

export const samples: Samples = {
  products: { who: owners, args: ({ branchId }) => ({ branchId }) },
  orders: { who: owners, args: getRange },
  orderItems: { who: owners, args: getRange },
  stockMoves: { who: owners, args: getRange },
};
