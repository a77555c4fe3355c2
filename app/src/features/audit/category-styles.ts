import type { AuditCategory } from '@grocer/core/audit/api';
import type { LucideIcon } from 'lucide-react-native';
import Boxes from 'lucide-react-native/icons/boxes';
import Settings from 'lucide-react-native/icons/settings';
import Tag from 'lucide-react-native/icons/tag';
import Undo from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Tone } from '../../ui/tokens';

export const CATEGORY_STYLES: Record<AuditCategory, { label: string; icon: LucideIcon; tone: Tone }> = {
  prices: { label: 'Prices and offers', icon: Tag, tone: 'blue' },
  stock: { label: 'Stock', icon: Boxes, tone: 'amber' },
  refunds: { label: 'Refunds', icon: Undo, tone: 'red' },
  wallets: { label: 'Wallets', icon: Wallet, tone: 'green' },
  people: { label: 'Team and customers', icon: Users, tone: 'violet' },
  settings: { label: 'Money settings', icon: Settings, tone: 'neutral' },
};
