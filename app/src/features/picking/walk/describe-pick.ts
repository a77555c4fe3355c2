import { formatItem } from '@grocer/core/picking/item-changes';
import type { WalkLine } from '@grocer/core/picking/walk';
import { formatQuantity } from '@grocer/core/quantity';

/** Describes the outcome of a line that has been picked. */
export function describePick({ item, substitute }: WalkLine): string {
  const pickedText = formatQuantity(item.suppliedQty, item);
  if (!item.isShort) return `${pickedText} picked`;
  const shortageText =
    item.suppliedQty === 0 ? 'None found' : `Only ${pickedText} of ${formatQuantity(item.qty, item)} found`;
  if (!substitute) return shortageText;
  return `${shortageText}. ${substitute.reductionReason ?? `Replaced with ${formatItem(substitute.qty, substitute)}`}`;
}
