import { rulesApi } from '@grocer/core/rules/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { getCustomerFacts } from './first-order';
import { listActiveRules, listRules } from './list-rules';
import { createRule, deleteRule, updateRule } from './save-rule';

export const rules: Feature = {
  routes: [
    route(rulesApi.listActive, listActiveRules),
    route(rulesApi.getCustomerFacts, getCustomerFacts),
    route(rulesApi.list, listRules),
    route(rulesApi.create, createRule),
    route(rulesApi.update, updateRule),
    route(rulesApi.delete, deleteRule),
  ],
};
