import type { PaymentKind } from '@grocer/core/payments/payment-state';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Wallet from 'lucide-react-native/icons/wallet';

export const METHOD_ICONS: Record<PaymentKind, LucideIcon> = {
  card: CreditCard,
  cod: Banknote,
  wallet: Wallet,
  custom: HandCoins,
};
