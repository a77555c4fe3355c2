import { MINUTE } from '@grocer/core/clock';
import type { Order } from '@grocer/core/orders/order';
import type { Branch } from '@grocer/core/stores/api';
import { isLocationStale, type RiderLocation } from '@grocer/core/tracking/location';
import Bike from 'lucide-react-native/icons/bike';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import type { MapMarker } from '../../ui/map/MapView';
import type { Tone } from '../../ui/tokens';

/** How often a map re-evaluates whether its positions are stale. */
export const STALENESS_TICK_MS = 1000;

interface RiderPosition {
  name: string;
  location: RiderLocation | null | undefined;
  tone?: Tone;
}

/** Empty if the rider has no position. A stale position is grey, and its label gives its age. */
export function getRiderMarkers({ name, location, tone }: RiderPosition, now: Date): MapMarker[] {
  if (!location) return [];
  const { riderId, lat, lng } = location;
  const marker = { id: `rider-${riderId}`, lat, lng, icon: Bike };
  return isLocationStale(location, now)
    ? [{ ...marker, tone: 'neutral', label: `${name}, ${formatLocationAge(location, now)}` }]
    : [{ ...marker, tone, label: name }];
}

/** Empty if the caller may no longer see the order's address. */
export function getDoorMarkers({ id, address, lat, lng }: Order): MapMarker[] {
  if (address === null || lat === null || lng === null) return [];
  return [{ id, lat, lng, label: address, icon: House, tone: 'blue', hideLabel: true }];
}

export function getBranchMarker({ id, name, lat, lng }: Branch): MapMarker {
  return { id, lat, lng, label: name, icon: Store, tone: 'amber', hideLabel: true };
}

export function formatLocationAge({ at }: RiderLocation, now: Date): string {
  return `${Math.floor((now.getTime() - Date.parse(at)) / MINUTE)} min ago`;
}
