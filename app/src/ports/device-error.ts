/** A device capability failed for a reason that the user can fix. `message` is shown as it is. */
export class DeviceError extends Error {
  override readonly name = 'DeviceError';
}
