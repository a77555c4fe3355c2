import type { DispatchRider, DispatchSlot, SlotKey } from '@grocer/core/dispatch/api';
import type { Tone } from '../../ui/tokens';

// Red marks lateness, and neutral marks orders with no rider and stale positions.
const RIDER_TONES: Tone[] = ['blue', 'green', 'violet', 'teal', 'amber'];

/** A rider's colour on the map and in the lists. */
export function getRiderTone(riders: DispatchRider[], riderId: string): Tone {
  const index = riders.findIndex((rider) => rider.riderId === riderId);
  return RIDER_TONES[index % RIDER_TONES.length] ?? 'neutral';
}

export function isSameSlot(a: SlotKey, b: Partial<SlotKey>): boolean {
  return a.slotId === b.slotId && a.slotStartsAt === b.slotStartsAt;
}

/** The riders who are on shift at the slot's branch, or have one of that branch's orders. */
export function getBranchRiders(riders: DispatchRider[], { branchId }: DispatchSlot): DispatchRider[] {
  return riders.filter(
    ({ shift, stops }) =>
      shift?.branchId === branchId || stops.some(({ order }) => order.branchId === branchId),
  );
}

/** The stops that the rider is carrying, from any slot, and those that they have in `slot`. */
export function getVisibleStops({ stops }: DispatchRider, slot: SlotKey): DispatchRider['stops'] {
  return stops.filter(({ order }) => order.status === 'out' || isSameSlot(order, slot));
}
