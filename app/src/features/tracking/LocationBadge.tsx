import { isLocationStale, type RiderLocation } from '@grocer/core/tracking/location';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import { formatLocationAge } from './markers';

export function LocationBadge({
  location,
  now,
}: {
  location: RiderLocation | null;
  now: Date;
}): ReactElement {
  if (!location) return <Badge label="Location off" icon={LocateOff} />;
  return isLocationStale(location, now) ? (
    <Badge label={`Last seen ${formatLocationAge(location, now)}`} icon={LocateOff} />
  ) : (
    <Badge label="Live" tone="green" icon={LocateFixed} />
  );
}
