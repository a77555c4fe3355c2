import { z } from 'zod';

const NO_PIN = 'Put a pin on the map.';

export const point = z.object({
  lat: z.number(NO_PIN).min(-90, NO_PIN).max(90, NO_PIN),
  lng: z.number(NO_PIN).min(-180, NO_PIN).max(180, NO_PIN),
});
export type Point = z.output<typeof point>;

export const place = point.extend({ address: z.string() });
export type Place = z.output<typeof place>;
