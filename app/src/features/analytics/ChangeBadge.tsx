import { formatNumber, plural } from '@grocer/core/words';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';

export interface ChangeBadgeProps {
  /** Null when there is nothing to compare with. */
  change: number | null;
  /** `change` is in percentage points instead of percent. */
  isInPoints?: boolean;
  isLowerBetter?: boolean;
}

export function ChangeBadge({ change, isInPoints, isLowerBetter }: ChangeBadgeProps): ReactElement | null {
  if (change === null) return null;
  if (change === 0) return <Badge label="No change" />;
  const isIncrease = change > 0;
  const isImprovement = isLowerBetter ? !isIncrease : isIncrease;
  const magnitude = isInPoints ? plural(Math.abs(change), 'point') : `${formatNumber(Math.abs(change))}%`;
  return (
    <Badge
      label={`${isIncrease ? 'Up' : 'Down'} ${magnitude}`}
      icon={isIncrease ? TrendingUp : TrendingDown}
      tone={isImprovement ? 'green' : 'red'}
    />
  );
}
