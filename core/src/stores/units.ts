import { z } from 'zod';

/** How a store shows distances and times, and weighs new products. Stored values and the API do not depend on it. */
export const storeUnits = z.object({
  distance: z.enum(['km', 'mi']),
  weight: z.enum(['kg', 'lb']),
  clock: z.enum(['24h', '12h']),
});
export type StoreUnits = z.output<typeof storeUnits>;

export const DEFAULT_UNITS: StoreUnits = { distance: 'km', weight: 'kg', clock: '24h' };

export const KILOMETRES_PER_UNIT: Record<StoreUnits['distance'], number> = { km: 1, mi: 1.609344 };
