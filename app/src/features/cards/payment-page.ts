import type { Charge, ReturnTarget } from '@grocer/core/cards/charge';
import { Platform } from 'react-native';
import { openUrl } from '../../data/open-url';

export const RETURN_TARGET: ReturnTarget = Platform.OS === 'web' ? 'web' : 'phone';

/** Opens the phone's browser or a new tab, so that the current screen keeps its state. */
export async function openPaymentPage({ paymentUrl }: Charge): Promise<void> {
  if (paymentUrl) await openUrl(paymentUrl);
}
