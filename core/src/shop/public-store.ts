import { z } from 'zod';
import { store } from '../stores/api';

const { billing, branches } = store.shape;

/** An allowlist at every level, so that a field added to `store` stays private until it is named here. */
export const publicStore = store
  .pick({
    id: true,
    name: true,
    code: true,
    currency: true,
    timeZone: true,
    units: true,
    logoUrl: true,
    primaryColor: true,
    layout: true,
    contactPhone: true,
    contactEmail: true,
  })
  .extend({
    billing: billing.pick({
      pricesIncludeTax: true,
      defaultTaxRate: true,
      feeTaxRate: true,
      weightMargin: true,
    }),
    branches: z.array(
      branches.element.pick({
        id: true,
        name: true,
        address: true,
        lat: true,
        lng: true,
        open: true,
        offersCollection: true,
      }),
    ),
  });
export type PublicStore = z.output<typeof publicStore>;
