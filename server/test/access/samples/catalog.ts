import { api } from '@grocer/core/api';
import { members, type Samples, staff, unique } from '../sample';

async function bundleFields(shop) {
  const category = await shop.owner.call(api.catalog.createCategory, { name: unique('Aisle') });
  const bundleItems = [{ productId: (await shop.addProduct()).id, qty: 2 }];
  return { typeId: shop.types.bundle, categoryId: category.id, branchId: shop.branchId, bundleItems };
}

export const samples: Samples = {
  listTypes: { who: members },
  listCategories: { who: members },
  createCategory: { who: staff, args: () => ({ name: unique('Aisle') }) },
  listProducts: { who: members, args: ({ branchId }) => ({ branchId }) },
  getProduct: {
    who: members,
    args: async (shop) => ({ productId: (await shop.addProduct()).id, branchId: shop.branchId }),
  },
  createProduct: {
    who: staff,
    args: async (shop) => ({
      ...(await bundleFields(shop)),
      name: 'Box',
      sku: unique('BOX'),
      price: 900,
      unit: 'each',
    }),
  },
  updateProduct: {
    who: staff,
    async args(shop) {
      const fields = await bundleFields(shop);
      return { ...fields, productId: (await shop.addProduct(fields)).id };
    },
  },
};
