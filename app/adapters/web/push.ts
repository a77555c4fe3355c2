import { type DeviceToken, deviceToken } from '@grocer/core/notices/api';
import { DeviceError } from '../../src/ports/device-error';
import type { PushPort } from '../../src/ports/push';

// Safari on iOS has `PushManager` only in an app that was added to the Home Screen.
export const webPush: PushPort | undefined =
  'PushManager' in globalThis ? { subscribe, unsubscribe } : undefined;

async function subscribe(publicKey: string): Promise<DeviceToken> {
  if ((await Notification.requestPermission()) !== 'granted') {
    throw new DeviceError("Notifications are blocked. Allow them in your browser's settings for this site.");
  }
  const { pushManager } = await navigator.serviceWorker.ready;
  const options = { userVisibleOnly: true, applicationServerKey: publicKey };
  const subscription = await pushManager.subscribe(options).catch(async (error: DOMException) => {
    // `InvalidStateError` means that the existing subscription has the server's previous key.
    if (error.name !== 'InvalidStateError')
      throw new DeviceError("This browser couldn't turn on notifications.", { cause: error });
    await unsubscribe();
    return pushManager.subscribe(options);
  });
  return deviceToken.parse(subscription.toJSON());
}

async function unsubscribe(): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  const subscription = await registration?.pushManager.getSubscription();
  await subscription?.unsubscribe();
}
