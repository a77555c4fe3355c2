import type { Money } from '@grocer/core/money';
import type { ReactElement } from 'react';
import { useFormat } from '../data/use-format';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { useTheme } from './theme';

interface AmountRowProps {
  label: string;
  amount: Money;
  /** Shown instead of a zero, like "Free". */
  ifZero?: string;
  total?: boolean;
  isSaving?: boolean;
}

export function AmountRow({ label, amount, ifZero, total, isSaving }: AmountRowProps): ReactElement {
  const format = useFormat();
  const { green } = useTheme().tones;
  const color = isSaving ? green.ink : undefined;
  const amountText = amount === 0 && ifZero ? ifZero : format.money(amount);
  return (
    <SplitRow
      accessible
      role="group"
      aria-label={`${label}: ${amountText}`}
      trailing={
        <Text bold={total} figures color={color}>
          {amountText}
        </Text>
      }
    >
      <Text bold={total} muted={!total} color={color}>
        {label}
      </Text>
    </SplitRow>
  );
}
