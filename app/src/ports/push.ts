import type { DeviceToken } from '@grocer/core/notices/api';

export interface PushPort {
  /** Requests the notification permission, so call it directly from a tap. Throws `DeviceError` if denied. */
  subscribe: (publicKey: string) => Promise<DeviceToken>;
  /** Invalidates this device's token for every store. */
  unsubscribe: () => Promise<void>;
}
