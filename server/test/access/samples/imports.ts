import { uploadCsv } from '../../support/imports';
import { owners, type Samples } from '../sample';

const CSV = 'name,price\nMilk,1.20';
const createImport = async (shop) => ({ importId: (await uploadCsv(shop, CSV)).id });

export const samples: Samples = {
  create: { who: owners, args: ({ branchId }) => ({ file: new File([CSV], 'products.csv'), branchId }) },
  list: { who: owners },
  get: { who: owners, args: createImport },
  update: { who: owners, args: async (shop) => ({ ...(await createImport(shop)), branchId: shop.branchId }) },
  apply: { who: owners, args: createImport },
  exportProblems: { who: owners, args: createImport },
};
