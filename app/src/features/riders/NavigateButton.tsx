import type { Point } from '@grocer/core/addresses/point';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { openUrl } from '../../data/open-url';
import { Button } from '../../ui/Button';

/** Opens the device's navigation app at the pin, which is more precise than the typed address. */
export function NavigateButton({ destination }: { destination: Point }): ReactElement {
  const coordinates = `${destination.lat.toFixed(6)},${destination.lng.toFixed(6)}`;
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${coordinates}`,
    android: `geo:${coordinates}?q=${coordinates}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${coordinates}`,
  });
  return <Button label="Navigate" kind="soft" icon={Navigation} large onPress={() => openUrl(url)} />;
}
