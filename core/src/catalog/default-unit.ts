import type { StoreUnits } from '../stores/units';

/** The unit of a product that was not given one. */
export function getDefaultUnit(sellByWeight: boolean, units: StoreUnits): string {
  return sellByWeight ? units.weight : 'each';
}
