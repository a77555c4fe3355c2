import type { Place } from '@grocer/core/addresses/point';
import type { Product } from '@grocer/core/catalog/product';
import type { Slot, Zone } from '@grocer/core/delivery/api';
import type { PaymentMethod } from '@grocer/core/payments/api';
import type { Store } from '@grocer/core/stores/api';
import type { DateTime } from 'luxon';
import type { Person } from '../fixtures/person';
import type { Site } from '../server/start-site';
import type { Timeline } from './timeline';

export const TIME_ZONE = 'Europe/London';
export const HISTORY_DAYS = 56;

/** What the set-up steps receive. */
export interface DemoStore {
  site: Site;
  /** When the load began, in the store's time zone. Nothing is scheduled after it. */
  now: DateTime;
  store: Store;
  branchIds: { main: string; second: string };
  owner: Person;
}

export interface DemoTeam {
  staff: Person;
  /** The rider of the one-tap sign-in, who has deliveries to start. */
  rider: Person;
  /** The rider who is on a run. */
  movingRider: Person;
  secondBranchRider: Person;
}

export interface DemoCustomer extends Person {
  zone: Zone;
  contact: Place & { contactName: string; phone: string; doorNote: string };
  /** Relative probability of placing any one order. */
  orderFrequency: number;
  activeFrom: DateTime;
}

export interface DemoProduct extends Product {
  popularity: number;
}

/** What the steps that schedule history receive. */
export interface Demo extends DemoStore, DemoTeam {
  timeline: Timeline;
  slots: Slot[];
  paymentMethods: PaymentMethod[];
  products: DemoProduct[];
  /** The customer of the one-tap sign-in. */
  customer: DemoCustomer;
  otherCustomers: DemoCustomer[];
}
