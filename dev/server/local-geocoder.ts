import type { Geocoder } from '@grocer/server/ports';
import { FAR_AWAY, HOME, SHOP } from '../fixtures/places';
import { TOWN_PLACES } from './town';

/** Matches branch addresses and a bundled list of places: each typed word must start a word of the address. */
export const localGeocoder: Geocoder = {
  async search(text, branches) {
    const prefixes = splitWords(text);
    if (prefixes.length === 0) return [];
    return [...branches, SHOP, HOME, FAR_AWAY, ...TOWN_PLACES].filter(({ address }) => {
      const words = splitWords(address);
      return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
    });
  },
};

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}
