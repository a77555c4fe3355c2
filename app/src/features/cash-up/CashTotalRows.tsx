import type { CashTotals } from '@grocer/core/cash-up/api';
import type { Money } from '@grocer/core/money';
import type { ReactElement } from 'react';
import { AmountRow } from '../../ui/AmountRow';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DifferenceBadge } from './DifferenceBadge';

export function CashTotalRows({ totals }: { totals: CashTotals }): ReactElement {
  return (
    <Stack gap="sm">
      <AmountRow label="Float" amount={totals.float} />
      <AmountRow label="Collected" amount={totals.collected} />
      <AmountRow label="Expected" amount={totals.expected} total />
    </Stack>
  );
}

export function DifferenceRow({ difference }: { difference: Money }): ReactElement {
  return (
    <Row justify="space-between" role="status">
      <Text bold>Difference</Text>
      <DifferenceBadge difference={difference} />
    </Row>
  );
}
