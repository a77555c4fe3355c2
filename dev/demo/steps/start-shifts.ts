import { api } from '@grocer/core/api';
import { SHOP } from '../../fixtures/places';
import type { Demo } from '../demo';

export async function startShifts({
  staff,
  rider,
  movingRider,
  secondBranchRider,
  branchIds,
}: Demo): Promise<void> {
  await staff.call(api.dispatch.startShift, { riderId: rider.id, branchId: branchIds.main });
  await staff.call(api.dispatch.startShift, { riderId: movingRider.id, branchId: branchIds.main });
  await staff.call(api.dispatch.startShift, { riderId: secondBranchRider.id, branchId: branchIds.second });
  await movingRider.call(api.riders.startRun, {});
  await movingRider.call(api.tracking.reportLocation, { lat: SHOP.lat + 0.002, lng: SHOP.lng + 0.002 });
}
