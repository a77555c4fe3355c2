import { setTimeout } from 'node:timers/promises';
import type { Point } from '@grocer/core/addresses/point';
import { api } from '@grocer/core/api';
import { Refusal } from '@grocer/core/refusal';
import { getDistanceMetres } from '@grocer/core/tracking/distance';
import { LOCATION_INTERVAL_MS } from '@grocer/core/tracking/location';
import { signIn } from '../fixtures/person';
import { SHOP } from '../fixtures/places';
import { MOVING_RIDER_EMAIL } from './people';

const METRES_PER_REPORT = 45;

/**
 * Acts as the phone of the demo's moving rider, who circles between the branch and the run's stops without
 * delivering. Resolves when the server refuses a request, which it does once the run has ended.
 */
export async function simulateRider(site: { url: string }): Promise<void> {
  const user = await signIn(site, MOVING_RIDER_EMAIL);
  const [membership] = (await user.call(api.auth.getAccount, {})).memberships;
  if (!membership) return;

  const rider = user.at(membership.storeId);
  try {
    const { stops } = await rider.call(api.riders.startRun, { orderIds: [] });
    const destinations = stops.flatMap(({ order: { lat, lng } }) =>
      lat === null || lng === null ? [] : [{ lat, lng }],
    );
    for (const position of generatePositions(SHOP, destinations)) {
      await rider.call(api.tracking.reportLocation, position);
      await setTimeout(LOCATION_INTERVAL_MS);
    }
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

function* generatePositions(origin: Point, destinations: Point[]): Generator<Point> {
  let from = origin;
  while (true) {
    for (const to of [...destinations, origin]) {
      const stepCount = Math.floor(getDistanceMetres(from, to) / METRES_PER_REPORT) + 1;
      for (let step = 1; step <= stepCount; step++) {
        const fraction = step / stepCount;
        yield {
          lat: from.lat + (to.lat - from.lat) * fraction,
          lng: from.lng + (to.lng - from.lng) * fraction,
        };
      }
      from = to;
    }
  }
}
