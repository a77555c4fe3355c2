import { Refusal } from '@grocer/core/refusal';
import { LOCATION_INTERVAL_MS } from '@grocer/core/tracking/location';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { markStale } from '../../data/live';
import type { Position } from '../../ports/location';
import { usePorts } from '../../ports/ports';
import { useIsRunOnThisDevice, useReportLocation } from './queries';
import { useSharingState } from './sharing-state';

/** Tracks the device's position during a run that it started, and at no other time. */
export function LocationSharing(): ReactElement | null {
  const retryCount = useSharingState((state) => state.retryCount);
  return useIsRunOnThisDevice() ? <LocationTracker key={retryCount} /> : null;
}

function LocationTracker(): null {
  const locationPort = usePorts().location;
  const reportLocation = useReportLocation();

  const uploadPosition = useEffectEvent(async (position: Position) => {
    useSharingState.setState({ isLocationOff: false });
    try {
      useSharingState.setState({ location: await reportLocation(position) });
    } catch (error) {
      // A failed upload is superseded by the next. A refusal means that the run may have ended, which a
      // phone with its screen off and its socket closed would not otherwise learn.
      if (error instanceof Refusal) markStale('runs');
    }
  });

  useEffect(() => {
    // Uploads are driven by the port's callbacks, because JavaScript timers pause with the screen off.
    const stopTracking = locationPort.startTracking({
      intervalMs: LOCATION_INTERVAL_MS,
      onPosition: (position) => void uploadPosition(position),
      onUnavailable: () => useSharingState.setState({ isLocationOff: true }),
    });
    return () => {
      stopTracking();
      useSharingState.setState({ location: null, isLocationOff: false });
    };
  }, [locationPort]);

  return null;
}
