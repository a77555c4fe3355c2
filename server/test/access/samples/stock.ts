import { createSecondBranch, getFutureDate, listLots, receiveProduct } from '../../support/stock';
import { type Samples, staff } from '../sample';

const createProductArgs = async (shop) => ({
  productId: (await shop.addProduct()).id,
  branchId: shop.branchId,
});

async function createLinesArgs(shop) {
  return { branchId: shop.branchId, items: [{ productId: (await shop.addProduct()).id, qty: 1 }] };
}

async function createLotArgs(shop) {
  const product = await shop.addProduct();
  await receiveProduct(shop, product, 5, getFutureDate(2));
  return { lotId: (await listLots(shop)).find((lot) => lot.productId === product.id).id };
}

export const samples: Samples = {
  getLevel: { who: staff, args: createProductArgs },
  listMoves: { who: staff, args: createProductArgs },
  adjust: {
    who: staff,
    args: async (shop) => ({ ...(await createProductArgs(shop)), delta: -1, reason: 'waste' }),
  },
  receive: { who: staff, args: createLinesArgs },
  count: { who: staff, args: createLinesArgs },
  recordWaste: { who: staff, args: createLinesArgs },
  transfer: {
    who: staff,
    args: async (shop) => ({ ...(await createLinesArgs(shop)), toBranchId: await createSecondBranch(shop) }),
  },
  listExpiring: { who: staff, args: ({ branchId }) => ({ branchId }) },
  wasteLot: { who: staff, args: async (shop) => ({ ...(await createLotArgs(shop)), qty: 1 }) },
  deleteLot: { who: staff, args: createLotArgs },
};
