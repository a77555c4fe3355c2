import { canSubstitute } from '@grocer/core/picking/substitutes';
import type { WalkLine } from '@grocer/core/picking/walk';
import type { ReactElement } from 'react';
import { PackSheet } from '../PackSheet';
import type { LineSheetProps, OpenSheet } from './sheet-types';
import { ShortageSheet } from './ShortageSheet';
import { SubstituteSheet } from './SubstituteSheet';
import { WeightSheet } from './WeightSheet';

interface WalkSheetProps extends Omit<LineSheetProps, 'line'> {
  sheet: OpenSheet;
  lines: WalkLine[];
  onOpenSheet: (sheet: OpenSheet) => void;
}

/** Renders nothing if the sheet's order has left the walk, as it does when cancelled or taken over. */
export function WalkSheet({
  sheet,
  lines,
  onOpenSheet,
  onDone,
  onClose,
}: WalkSheetProps): ReactElement | null {
  const line = lines.find(({ order, item }) =>
    sheet.name === 'pack' ? order.id === sheet.orderId : item.id === sheet.itemId,
  );
  if (!line) return null;

  switch (sheet.name) {
    case 'pack':
      return <PackSheet order={line.order} onClose={onClose} />;
    case 'weight':
      return (
        <WeightSheet line={line} scannedWeight={sheet.scannedWeight} onDone={onDone} onClose={onClose} />
      );
    case 'shortage': {
      const openSubstitutes = (): void => onOpenSheet({ name: 'substitute', itemId: sheet.itemId });
      return (
        <ShortageSheet
          line={line}
          onDone={canSubstitute(line) ? openSubstitutes : onDone}
          onClose={onClose}
        />
      );
    }
    case 'substitute':
      return <SubstituteSheet line={line} onDone={onDone} />;
  }
}
