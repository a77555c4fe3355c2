import type { RiderLocation } from '@grocer/core/tracking/location';
import { create } from 'zustand';

interface SharingState {
  /** The last position that the server accepted during this run. */
  location: RiderLocation | null;
  isLocationOff: boolean;
  retryCount: number;
}

/** Written by `LocationSharing`, which outlives every screen, and read by the rider's screens. */
export const useSharingState = create<SharingState>(() => ({
  location: null,
  isLocationOff: false,
  retryCount: 0,
}));

/** Restarts tracking, which requests the location permission again. */
export function retryTracking(): void {
  useSharingState.setState(({ retryCount }) => ({ retryCount: retryCount + 1 }));
}
