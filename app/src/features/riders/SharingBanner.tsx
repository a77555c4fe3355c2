import LocateOff from 'lucide-react-native/icons/locate-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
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
        title="Sharing from another device"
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
      detail="Allow it in your settings, so that customers see you coming."
      action={
        <Button label="Try again" kind="secondary" icon={RotateCw} iconOnly large onPress={retryTracking} />
      }
    />
  );
}
