import { Platform } from 'react-native';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

const NATIVE_PERMISSIONS =
  Platform.OS === 'ios'
    ? { camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE] }
    : // Android 12 and later ignore a request for fine location that omits coarse location.
      { camera: [ANDROID.CAMERA], location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION] };

/** Prompts only if the user has not decided yet. Resolves to whether access is granted. */
export async function requestPermission(capability: keyof typeof NATIVE_PERMISSIONS): Promise<boolean> {
  const statuses = await requestMultiple(NATIVE_PERMISSIONS[capability]);
  return Object.values(statuses).includes(RESULTS.GRANTED);
}
