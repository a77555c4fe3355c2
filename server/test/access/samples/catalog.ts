import { api } from '@grocer/core/api';
import { members, owners, type Samples, staff, unique } from '../sample';

async function bundleFields(shop) {
  const category = await shop.owner.call(api.catalog.createCategory, { name: unique('Aisle') });
  const bundleItems = [{ productId: (await shop.addProduct()).id, qty: 2 }];
  return { typeId: shop.types.bundle, categoryId: category.id, branchId: shop.branchId, bundleItems };
}

const TYPE_FIELDS = { name: 'Deli counter', baseKind: 'grocery', sellByWeight: true };

const createTypeId = async (shop) => (await shop.owner.call(api.catalog.createType, TYPE_FIELDS)).id;
const createCategoryId = async (shop) =>
  (await shop.owner.call(api.catalog.createCategory, { name: unique('Aisle') })).id;

export const samples: Samples = {
  listTypes: { who: members },
  createType: { who: owners, args: () => TYPE_FIELDS },
  updateType: { who: owners, args: async (shop) => ({ ...TYPE_FIELDS, typeId: await createTypeId(shop) }) },
  reorderTypes: { who: owners, args: (shop) => ({ ids: [shop.types.bundle] }) },
  deleteType: { who: owners, args: async (shop) => ({ typeId: await createTypeId(shop) }) },
  listCategories: { who: members },
  createCategory: { who: staff, args: () => ({ name: unique('Aisle') }) },
  updateCategory: {
    who: staff,
    args: async (shop) => ({ categoryId: await createCategoryId(shop), name: unique('Aisle') }),
  },
  reorderCategories: { who: staff, args: async (shop) => ({ ids: [await createCategoryId(shop)] }) },
  deleteCategory: { who: staff, args: async (shop) => ({ categoryId: await createCategoryId(shop) }) },
  lookUpProduct: { who: staff, args: ({ branchId }) => ({ code: '4011', branchId }) },
  bulkUpdateProducts: {
    who: staff,
    args: async (shop) => ({
      productIds: [(await shop.addProduct()).id],
      categoryId: await createCategoryId(shop),
    }),
  },
  deleteProduct: { who: staff, args: async (shop) => ({ productId: (await shop.addProduct()).id }) },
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
