import { createRule, selectProducts } from '@grocer/dev/fixtures/offers';
import { members, owners, type Samples } from '../sample';

const getRuleArgs = async (shop) => ({
  conditions: [
    { kind: 'branch', ids: [shop.branchId] },
    { kind: 'zone', ids: [shop.zone.id] },
    { kind: 'products', selection: selectProducts([await shop.addProduct()]) },
  ],
  effect: { kind: 'hide_payment_method', ids: [shop.methods.cod] },
  active: true,
});
const createRuleId = async (shop) => (await createRule(shop, [], { kind: 'free_delivery' })).id;

export const samples: Samples = {
  listActive: { who: 'public' },
  getCustomerFacts: { who: members },
  list: { who: owners },
  create: { who: owners, args: getRuleArgs },
  update: {
    who: owners,
    args: async (shop) => ({ ...(await getRuleArgs(shop)), ruleId: await createRuleId(shop) }),
  },
  delete: { who: owners, args: async (shop) => ({ ruleId: await createRuleId(shop) }) },
};
