import type { WalkLine } from '@grocer/core/picking/walk';
import type { Quantity } from '@grocer/core/quantity';

export type OpenSheet =
  | { name: 'pack'; orderId: string }
  | { name: 'weight'; itemId: string; scannedWeight?: Quantity | undefined }
  | { name: 'shortage' | 'substitute'; itemId: string };

export interface LineSheetProps {
  line: WalkLine;
  /** Called once the change is saved. */
  onDone: () => void;
  onClose: () => void;
}
