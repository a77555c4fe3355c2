import type { Point } from '@grocer/core/addresses/point';
import { chunk } from 'es-toolkit';
import { z } from 'zod';
import type { DurationMatrix, RoadRouter } from '../src/ports';

// By default osrm-routed rejects a table of more than 100 sources by 100 destinations.
const MAX_TABLE_SIDE = 100;
// Without a radius, OSRM snaps a point outside its map to the nearest road however far away that is.
const SNAP_RADIUS_METRES = 1000;
const TIMEOUT_MS = 3000;

const errorResponse = z.object({ code: z.string() });
const tableResponse = z.object({ durations: z.array(z.array(z.number().nullable())) });

/** Reads road times from the table service of the OSRM server at `baseUrl`. */
export function createOsrmRouter(baseUrl: string): RoadRouter {
  // OSRM ignores the profile in the URL: it is fixed when the server's data is prepared.
  const tableUrl = `${baseUrl.replace(/\/$/, '')}/table/v1/driving`;

  async function fetchTable(
    sources: Point[],
    destinations: Point[],
    signal: AbortSignal,
  ): Promise<DurationMatrix> {
    const points = [...sources, ...destinations];
    const coordinates = points.map(({ lng, lat }) => `${lng.toFixed(6)},${lat.toFixed(6)}`).join(';');
    const query = [
      `sources=${sources.map((_point, index) => index).join(';')}`,
      `destinations=${destinations.map((_point, index) => sources.length + index).join(';')}`,
      `radiuses=${points.map(() => SNAP_RADIUS_METRES).join(';')}`,
    ].join('&');

    const response = await fetch(`${tableUrl}/${coordinates}?${query}`, { signal });
    const body = await response.json();
    if (!response.ok)
      throw new Error(
        `OSRM table request failed: status ${response.status}, code ${errorResponse.parse(body).code}`,
      );
    return tableResponse.parse(body).durations;
  }

  return {
    async getDurations(points) {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const groups = chunk(points, MAX_TABLE_SIDE);
      const rows: DurationMatrix = [];
      for (const sources of groups) {
        const blocks = await Promise.all(
          groups.map((destinations) => fetchTable(sources, destinations, signal)),
        );
        rows.push(...sources.map((_point, row) => blocks.flatMap((block) => block[row] ?? [])));
      }
      return rows;
    },
  };
}
