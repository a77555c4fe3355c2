import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { pageOf } from '../page';
import { MEMBERS, OWNERS } from '../team/roles';
import { describedRule, rule, ruleFields } from './rule';

export const rulesApi = {
  listActive: endpoint({
    summary: 'List the rules that apply to orders, so that a cart can be priced',
    method: 'GET',
    path: '/stores/:storeId/shop/rules',
    access: 'public',
    input: nothing,
    output: pageOf(rule),
  }),
  getCustomerFacts: endpoint({
    summary: "Say whether the caller's next order would be their first",
    method: 'GET',
    path: '/stores/:storeId/customer-facts',
    access: MEMBERS,
    input: nothing,
    output: z.object({ isFirstOrder: z.boolean() }),
  }),
  list: endpoint({
    summary: 'List all rules, oldest first',
    method: 'GET',
    path: '/stores/:storeId/rules',
    access: OWNERS,
    input: nothing,
    output: pageOf(describedRule),
  }),
  create: endpoint({
    summary: 'Create a rule',
    method: 'POST',
    path: '/stores/:storeId/rules',
    access: OWNERS,
    idempotent: true,
    input: ruleFields,
    output: rule,
  }),
  update: endpoint({
    summary: 'Replace a rule. Orders already placed do not change',
    method: 'PUT',
    path: '/stores/:storeId/rules/:ruleId',
    access: OWNERS,
    input: ruleFields,
    output: rule,
  }),
  delete: endpoint({
    summary: 'Delete a rule',
    method: 'DELETE',
    path: '/stores/:storeId/rules/:ruleId',
    access: OWNERS,
    input: nothing,
    output: nothing,
  }),
};
