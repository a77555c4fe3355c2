import { Refusal } from '@grocer/core/refusal';
import Toast from 'react-native-toast-message';
import { DeviceError } from '../ports/device-error';
import { NoAnswer } from './send';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export function showDone(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: 2500 });
}

export function showNotice(message: string, action?: ToastAction): void {
  Toast.show({ type: 'info', text1: message, visibilityTime: 6000, props: { action } });
}

/** Offers `retry` only for a `NoAnswer`, because any other error would recur. */
export function showFailure(error: unknown, retry?: () => unknown): void {
  const isExpected = error instanceof Refusal || error instanceof NoAnswer || error instanceof DeviceError;
  if (!isExpected) console.error(error);
  const action = retry && error instanceof NoAnswer ? { label: 'Retry', onPress: retry } : undefined;
  Toast.show({
    type: 'error',
    text1: isExpected ? error.message : 'Something went wrong.',
    visibilityTime: 8000,
    props: { action },
  });
}
