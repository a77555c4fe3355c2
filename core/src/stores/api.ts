import { z } from 'zod';
import { point } from '../addresses/point';
import { endpoint, nothing } from '../endpoint';
import { id, requiredText } from '../fields';
import { currencyCode } from '../money';
import { MEMBERS } from '../team/roles';
import { layout } from './layout';

export const STORE_CODE_LENGTH = 6;

const timeZone = z.string('Choose a time zone.').max(64).refine(isTimeZone, 'Choose a time zone.');
const color = z
  .string()
  .toLowerCase()
  .regex(/^#[\da-f]{6}$/, 'Choose a colour.');

const branchFields = point.extend({
  name: requiredText(80, 'Give the branch a name.'),
  address: requiredText(300, "Enter the branch's address."),
});

const branch = point.extend({ id, name: z.string(), address: z.string(), open: z.boolean() });
export type Branch = z.output<typeof branch>;

export const store = z.object({
  id,
  name: z.string(),
  code: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  logoUrl: z.string().nullable(),
  primaryColor: z.string(),
  layout,
  workflowSkipReady: z.boolean(),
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
    input: z.object({
      name: requiredText(80, 'Give your store a name.'),
      currency: currencyCode,
      timeZone,
      primaryColor: color.optional(),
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
};

function isTimeZone(name: string): boolean {
  try {
    // A bare offset, which `Intl` also takes, would ignore summer time.
    return /^[a-z]/i.test(new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}
