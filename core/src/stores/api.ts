import { z } from 'zod';
import { point } from '../addresses/point';
import { billingSettings } from '../billing/settings';
import { endpoint, nothing } from '../endpoint';
import { id, requiredText } from '../fields';
import { currencyCode } from '../money';
import { DELIVERY_PROOFS } from '../orders/handover';
import { MEMBERS, OWNERS } from '../team/roles';
import { layout } from './layout';
import { branchFields, brandColor, policies, storeSettings } from './store';
import { storeUnits } from './units';

export const STORE_CODE_LENGTH = 6;

const branchOptions = z.object({ open: z.boolean(), offersCollection: z.boolean() });

const branch = point.extend({ id, name: z.string(), address: z.string(), ...branchOptions.shape });
export type Branch = z.output<typeof branch>;

export const store = z.object({
  id,
  name: z.string(),
  code: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  units: storeUnits,
  logoUrl: z.string().nullable(),
  primaryColor: z.string(),
  layout,
  billing: billingSettings,
  workflowSkipReady: z.boolean(),
  deliveryProof: z.enum(DELIVERY_PROOFS),
  contactPhone: z.string(),
  contactEmail: z.string(),
  closed: z.boolean(),
  branches: z.array(branch),
});
export type Store = z.output<typeof store>;

export const storesApi = {
  create: endpoint({
    summary: 'Create a store, with the caller as its owner',
    method: 'POST',
    path: '/stores',
    access: 'user',
    idempotent: true,
    input: storeSettings.pick({ name: true, timeZone: true }).extend({
      currency: currencyCode,
      units: storeUnits.optional(),
      pricesIncludeTax: billingSettings.shape.pricesIncludeTax.optional(),
      primaryColor: brandColor.optional(),
      branch: branchFields,
    }),
    output: store,
  }),
  join: endpoint({
    summary: 'Become a customer of the store with this code',
    method: 'POST',
    path: '/stores/join',
    access: 'user',
    input: z.object({
      code: requiredText(20, 'Enter the store code.')
        .toUpperCase()
        .length(STORE_CODE_LENGTH, `A store code has ${STORE_CODE_LENGTH} letters and digits.`),
    }),
    output: store,
  }),
  get: endpoint({
    summary: 'Get a store and its branches',
    method: 'GET',
    path: '/stores/:storeId',
    access: MEMBERS,
    input: nothing,
    output: store,
  }),
  update: endpoint({
    summary: "Change a store's details, branding, layout or workflow",
    method: 'PATCH',
    path: '/stores/:storeId',
    access: OWNERS,
    input: storeSettings.partial(),
    output: store,
  }),
  createBranch: endpoint({
    summary: 'Add a branch',
    method: 'POST',
    path: '/stores/:storeId/branches',
    access: OWNERS,
    idempotent: true,
    input: branchFields.extend(branchOptions.partial().shape),
    output: branch,
  }),
  updateBranch: endpoint({
    summary: 'Change, open or close a branch',
    method: 'PATCH',
    path: '/stores/:storeId/branches/:branchId',
    access: OWNERS,
    input: branchFields.extend(branchOptions.shape).partial(),
    output: branch,
  }),
  getPolicies: endpoint({
    summary: "Get a store's terms and privacy notice",
    method: 'GET',
    path: '/stores/:storeId/policies',
    access: 'public',
    input: nothing,
    output: policies,
  }),
  updatePolicies: endpoint({
    summary: "Replace a store's terms and privacy notice",
    method: 'PUT',
    path: '/stores/:storeId/policies',
    access: OWNERS,
    input: policies,
    output: policies,
  }),
};
