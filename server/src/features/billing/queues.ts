import type { Queue } from '../../jobs/job';

export interface ChargeKey {
  storeId: string;
  chargeId: string;
}

/** Consumed by the `cards` feature. */
export const syncChargeQueue: Queue<ChargeKey> = { name: 'sync-charge' };
