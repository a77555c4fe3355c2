import type { MoveReason } from '@grocer/core/stock/move-reasons';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { Tone } from '../../ui/tokens';

export const MOVE_REASON_ICONS: Record<MoveReason, { icon: LucideIcon; tone: Tone }> = {
  sale: { icon: ShoppingBasket, tone: 'neutral' },
  restock: { icon: PackagePlus, tone: 'green' },
  waste: { icon: Trash, tone: 'red' },
  correction: { icon: Pencil, tone: 'amber' },
  cancel: { icon: Undo, tone: 'teal' },
  count: { icon: ClipboardCheck, tone: 'blue' },
  transfer: { icon: ArrowLeftRight, tone: 'violet' },
};
