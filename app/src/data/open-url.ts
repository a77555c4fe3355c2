import { Linking } from 'react-native';
import { DeviceError } from '../ports/device-error';

/** Throws a `DeviceError` if no installed app handles `url`, as for `tel:` on most tablets. */
export async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (cause) {
    throw new DeviceError('This device has no app for that.', { cause });
  }
}

export function dialPhoneNumber(phoneNumber: string): Promise<void> {
  return openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
}
