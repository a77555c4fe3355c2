import type { Person } from '@grocer/dev/fixtures/person';
import type { Shop } from '@grocer/dev/fixtures/shop';

export interface Sample {
  who: 'public' | 'user' | 'till' | string[];
  /** Sets up and gives a request that succeeds for `person`. It is called again for each caller. */
  args?: (shop: Shop, person: Person) => object | Promise<object>;
}

export type Samples = Record<string, Sample>;

export const owners = ['owner'];
export const staff = ['owner', 'staff'];
export const riders = ['owner', 'staff', 'rider'];
export const members = ['owner', 'staff', 'rider', 'customer'];

let count = 0;
export const unique = (name: string) => `${name}${++count}`;
