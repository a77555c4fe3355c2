import type { Place } from '@grocer/core/addresses/point';
import { boundsOf } from '@grocer/core/delivery/zone-shape';
import { z } from 'zod';
import type { Geocoder } from '../src/ports';

const TIMEOUT_MS = 4000;
const RESULT_LIMIT = 8;

/** Countries that write the house number before the street name. */
const NUMBER_FIRST_COUNTRIES = new Set('AU CA FR GB IE IN LU MY NG NZ PH PK SG TH US VN ZA'.split(' '));

const photonFeature = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
  properties: z
    .object({
      name: z.string(),
      housenumber: z.string(),
      street: z.string(),
      postcode: z.string(),
      city: z.string(),
      countrycode: z.string(),
    })
    .partial(),
});
const photonResponse = z.object({ features: z.array(photonFeature) });

/** `baseUrl` is the root of a Photon server, such as `http://localhost:2322`. */
export function createPhotonGeocoder(baseUrl: string): Geocoder {
  return {
    async search(text, branches) {
      const response = await fetch(`${baseUrl.replace(/\/$/, '')}/api?${buildQuery(text, branches)}`, {
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`Photon responded with status ${response.status}`);
      return photonResponse.parse(await response.json()).features.map(toPlace);
    },
  };
}

function buildQuery(text: string, branches: Place[]): string {
  const query = new URLSearchParams({ q: text, limit: String(RESULT_LIMIT) });
  // The centre of a city or a district is not a delivery address.
  query.append('layer', 'house');
  query.append('layer', 'street');
  if (branches.length > 0) {
    const { west, south, east, north } = boundsOf(branches);
    query.set('lat', String((south + north) / 2));
    query.set('lon', String((west + east) / 2));
  }
  return query.toString();
}

function toPlace({ geometry, properties }: z.output<typeof photonFeature>): Place {
  const { name, housenumber, street, postcode, city, countrycode = '' } = properties;
  const [lng, lat] = geometry.coordinates;
  const lines = NUMBER_FIRST_COUNTRIES.has(countrycode)
    ? [[name], [housenumber, street], [city, postcode]]
    : [[name], [street, housenumber], [postcode, city]];
  const address = lines
    .map((parts) => parts.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ');
  return { address, lat, lng };
}
