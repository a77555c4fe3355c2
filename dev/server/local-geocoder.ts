import type { Geocoder } from '@grocer/server/ports';
import { FAR_AWAY, HOME } from '../fixtures/places';

export const localGeocoder: Geocoder = {
  async search(text, branches) {
    return [...branches, HOME, FAR_AWAY].filter(({ address }) =>
      address.toLowerCase().includes(text.toLowerCase()),
    );
  },
};
