import type { ReactElement } from 'react';
import { useConnection } from '../../data/connection';
import { usePorts } from '../../ports/ports';
import type { PushPort } from '../../ports/push';
import { Card } from '../../ui/Card';
import { Toggle } from '../../ui/Toggle';
import { useTask } from '../../ui/use-task';
import { usePushStatus, useRegisterDevice, useUnregisterDevice } from './queries';

/** Renders nothing unless both the device and the server support push. */
export function PushToggle(): ReactElement | null {
  const { push } = usePorts();
  const status = usePushStatus().data;
  return push && status?.publicKey ? (
    <ToggleCard push={push} publicKey={status.publicKey} registered={status.registered} />
  ) : null;
}

interface ToggleCardProps {
  push: PushPort;
  publicKey: string;
  registered: boolean;
}

function ToggleCard({ push, publicKey, registered }: ToggleCardProps): ReactElement {
  const { online } = useConnection();
  const registerDevice = useRegisterDevice();
  const unregisterDevice = useUnregisterDevice();
  const [setEnabled, isBusy] = useTask(async (isEnabled: boolean) =>
    isEnabled ? registerDevice(await push.subscribe(publicKey)) : unregisterDevice({}),
  );

  return (
    <Card>
      <Toggle
        label="Notifications on this device"
        hint="Hear about orders when the app is closed."
        value={registered}
        disabled={!online || isBusy}
        onChange={setEnabled}
      />
    </Card>
  );
}
