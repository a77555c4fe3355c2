import { storesApi } from '@grocer/core/stores/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { createStore } from './create-store';
import { getStore } from './get-store';
import { joinStore } from './join-store';
import { getPolicies, updatePolicies } from './policies';
import { createBranch, updateBranch } from './save-branch';
import { updateStore } from './update-store';

export const stores: Feature = {
  routes: [
    route(storesApi.create, createStore),
    route(storesApi.join, joinStore),
    route(storesApi.get, getStore),
    route(storesApi.update, updateStore),
    route(storesApi.createBranch, createBranch),
    route(storesApi.updateBranch, updateBranch),
    route(storesApi.getPolicies, getPolicies),
    route(storesApi.updatePolicies, updatePolicies),
  ],
};
