import type { Charge, ReturnTarget } from '@grocer/core/cards/charge';
import { Linking, Platform } from 'react-native';

export const RETURN_TARGET: ReturnTarget = Platform.OS === 'web' ? 'web' : 'phone';

/** Opens the phone's browser or a new tab, so that the current screen keeps its state. */
export async function openPaymentPage({ paymentUrl }: Charge): Promise<void> {
  if (paymentUrl) await Linking.openURL(paymentUrl);
}
