import type { Money } from '@grocer/core/money';
import type { ReactElement } from 'react';
import { useFormat } from '../data/use-format';
import { Row } from './Stack';
import { Text } from './Text';

interface AmountRowProps {
  label: string;
  amount: Money;
  /** Shown instead of a zero, like "Free". */
  ifZero?: string;
  total?: boolean;
}

export function AmountRow({ label, amount, ifZero, total }: AmountRowProps): ReactElement {
  const format = useFormat();
  const shown = amount === 0 && ifZero ? ifZero : format.money(amount);
  return (
    <Row justify="space-between" accessible role="group" aria-label={`${label}: ${shown}`}>
      <Text bold={total} muted={!total}>
        {label}
      </Text>
      <Text bold={total} figures>
        {shown}
      </Text>
    </Row>
  );
}
