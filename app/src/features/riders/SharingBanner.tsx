import LocateOff from 'lucide-react-native/icons/locate-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useStartRun } from './queries';
import { retryTracking, useSharingState } from './sharing-state';

/** Shown during a run when this device is not sharing its position. */
export function SharingBanner({ isOnThisDevice }: { isOnThisDevice: boolean }): ReactElement | null {
  const isLocationOff = useSharingState((state) => state.isLocationOff);
  const startRun = useStartRun();

  if (!isOnThisDevice) {
    return (
      <Banner
        tone="blue"
        icon={Smartphone}
        title="Another device is sharing your location"
        action={
          <Button label="Use this one" kind="secondary" writes onPress={() => startRun({ orderIds: [] })} />
        }
      />
    );
  }
  if (!isLocationOff) return null;
  return (
    <Banner
      icon={LocateOff}
      title="Location off"
      detail="You can still deliver. Allow location in your settings so that customers see you coming."
      action={<Button label="Try again" kind="secondary" onPress={retryTracking} />}
    />
  );
}
