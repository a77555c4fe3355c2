import type { PickProgress } from '@grocer/core/picking/walk';
import { plural } from '@grocer/core/words';

export function describeProgress({ itemCount, pickedCount }: PickProgress): string {
  return pickedCount > 0 ? `${pickedCount} of ${itemCount} picked` : `${plural(itemCount, 'item')} to pick`;
}
