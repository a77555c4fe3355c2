import { api } from '@grocer/core/api';
import type { Zone } from '@grocer/core/delivery/api';
import { mapAsync } from 'es-toolkit';
import type { DemoStore } from '../demo';

interface DemoZone extends Pick<Zone, 'name' | 'fee' | 'minOrder' | 'freeAbove'> {
  branch: keyof DemoStore['branchIds'];
  corners: [lng: number, lat: number][];
}

// prettier-ignore
const ZONES: DemoZone[] = [
  {
    name: 'Town centre', branch: 'main', fee: 300, minOrder: 1000, freeAbove: 4000,
    corners: [[-0.119, 51.506], [-0.104, 51.51], [-0.086, 51.508], [-0.083, 51.496], [-0.09, 51.484], [-0.11, 51.483], [-0.124, 51.493]],
  },
  {
    name: 'Riverside', branch: 'main', fee: 450, minOrder: 1500, freeAbove: 6000,
    corners: [[-0.086, 51.508], [-0.07, 51.504], [-0.058, 51.499], [-0.064, 51.487], [-0.09, 51.484], [-0.083, 51.496]],
  },
  {
    name: 'Parkside', branch: 'second', fee: 300, minOrder: 1000, freeAbove: 4000,
    corners: [[-0.09, 51.483], [-0.062, 51.484], [-0.045, 51.475], [-0.048, 51.46], [-0.072, 51.456], [-0.095, 51.464]],
  },
];

export function createZones({ owner, branchIds }: DemoStore): Promise<Zone[]> {
  return mapAsync(
    ZONES,
    ({ branch, corners, ...terms }) =>
      owner.call(api.delivery.createZone, {
        ...terms,
        branchId: branchIds[branch],
        polygon: { type: 'Polygon', coordinates: [[...corners, ...corners.slice(0, 1)]] },
      }),
    { concurrency: 1 },
  );
}
