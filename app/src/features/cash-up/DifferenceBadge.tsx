import type { Money } from '@grocer/core/money';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { type Format, useFormat } from '../../data/use-format';
import { Badge } from '../../ui/Badge';

export function formatDifference(difference: Money, format: Format): string {
  if (difference === 0) return 'Adds up';
  return `${format.money(Math.abs(difference))} ${difference < 0 ? 'short' : 'over'}`;
}

export function DifferenceBadge({ difference }: { difference: Money }): ReactElement {
  const label = formatDifference(difference, useFormat());
  if (difference === 0) return <Badge label={label} tone="green" icon={Check} />;
  return <Badge label={label} tone={difference < 0 ? 'red' : 'amber'} />;
}
