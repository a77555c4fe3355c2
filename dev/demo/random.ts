import { faker } from '@faker-js/faker/locale/en_GB';

/** The demo's only source of randomness. `loadDemo` seeds it. */
export const random = faker;

export function pickWeighted<Item>(items: readonly Item[], getWeight: (item: Item) => number): Item {
  return random.helpers.weightedArrayElement(items.map((value) => ({ value, weight: getWeight(value) })));
}
