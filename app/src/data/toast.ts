import { Refusal } from '@grocer/core/refusal';
import { create } from 'zustand';
import { DeviceError } from '../ports/device-error';
import { NoAnswer } from './send';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export interface ToastMessage {
  type: 'success' | 'info' | 'error';
  message: string;
  action?: ToastAction | undefined;
}

/** Held outside the component tree, so that a toast outlives the sheet that showed it. */
export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

export function showDone(message: string): void {
  useToastStore.setState({ toast: { type: 'success', message } });
}

export function showNotice(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { type: 'info', message, action } });
}

/** Offers `retry` only for a `NoAnswer`, because any other error would recur. */
export function showFailure(error: unknown, retry?: () => unknown): void {
  const isExpected = error instanceof Refusal || error instanceof NoAnswer || error instanceof DeviceError;
  if (!isExpected) console.error(error);
  const message = isExpected ? error.message : 'Something went wrong.';
  const action = retry && error instanceof NoAnswer ? { label: 'Retry', onPress: retry } : undefined;
  useToastStore.setState({ toast: { type: 'error', message, action } });
}

/** Does nothing if a newer toast has replaced `toast`. */
export function dismissToast(toast: ToastMessage): void {
  if (useToastStore.getState().toast === toast) useToastStore.setState({ toast: null });
}
